import {fireEvent, screen} from '@testing-library/react-native';

export function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
}

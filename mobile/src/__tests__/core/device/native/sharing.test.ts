import {clipboard, shareSheet} from '@core/device/native/sharing';
import Share from 'react-native-share';

jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: true})),
}));
jest.mock('@react-native-clipboard/clipboard', () => {
  let content = '';
  return {
    getString: async () => content,
    setString: (text: string) => {
      content = text;
    },
  };
});

test('shareText disables rejection on cancel', async () => {
  await shareSheet.shareText('12 Elm St');
  expect(Share.open).toHaveBeenLastCalledWith({
    message: '12 Elm St',
    failOnCancel: false,
  });
});

test.each([
  [{success: true, message: 'com.example.mail'}, true],
  [{success: false, dismissedAction: true, message: 'CANCELED'}, false],
])('shareText maps the result %j to %p', async (result, expectedValue) => {
  Share.open.mockResolvedValueOnce(result);
  expect(await shareSheet.shareText('12 Elm St')).toBe(expectedValue);
});

test('shareFile passes the URI with its MIME type', async () => {
  await shareSheet.shareFile('file:///1.jpg', 'image/jpeg');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///1.jpg',
    type: 'image/jpeg',
    failOnCancel: false,
  });
});

test('readText resolves the value of writeText', async () => {
  clipboard.writeText('12 Elm St');
  expect(await clipboard.readText()).toBe('12 Elm St');
});

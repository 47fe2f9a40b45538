import {palette, tones} from '@shared/constants/theme.config';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(tones))(
  'the %s text color has a contrast of 4.5 on each of its backgrounds',
  (_name, {color, backgroundColor}) => {
    const contrasts = [backgroundColor, palette.surface, palette.page].map(
      background =>
        (getLuminance(background) + 0.05) /
        (getLuminance(palette[color]) + 0.05),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);

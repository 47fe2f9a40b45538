import type {Random} from '../random';
import {drawFir, drawLandscape, drawShrub} from './landscape';
import {
  CHARCOAL,
  drawEllipse,
  drawPolygon,
  drawRectangle,
  drawWindow,
  transformDrawing,
  repeatDrawing,
  SHADOW,
  TRIM,
  WOOD,
  type Drawing,
} from './shapes';

const SIDING_COLORS = [
  '#52708c',
  '#8da38c',
  '#e6dcc6',
  '#3f5260',
  '#dcb968',
  '#a65b47',
  '#b5c4c9',
  '#6d7f68',
  '#d9d5cd',
];
const DOOR_COLORS = ['#b9412f', '#e2a838', '#24605f', '#7a4a2b', '#27374d'];
const ROOF_COLORS = ['#444a52', '#5c4d45', '#3a4446'];

function drawWall(
  x: number,
  width: number,
  height: number,
  color: string,
): Drawing {
  return [
    drawRectangle(x - 14, -4, width + 28, 20, SHADOW, 10),
    drawRectangle(x, -height, width, height, color),
    repeatDrawing(
      Math.floor(height / 16),
      0,
      16,
      drawRectangle(x, -height, width, 2, '#00000014'),
    ),
    drawRectangle(x, -height, width, 18, SHADOW),
    drawRectangle(x, -18, width, 18, '#a3a09a'),
  ];
}

function drawGable(
  x: number,
  y: number,
  halfWidth: number,
  height: number,
  wallColor: string,
  roofColor: string,
): Drawing {
  function drawTriangle(inset: number, color: string): Drawing {
    const scale = 1 - inset / height;
    return transformDrawing(
      x,
      y,
      drawPolygon([-halfWidth, 0, 0, -height, halfWidth, 0], color),
      scale,
    );
  }
  return [
    drawTriangle(0, roofColor),
    drawTriangle(14, TRIM),
    drawTriangle(26, wallColor),
    drawRectangle(x - halfWidth + 8, y - 2, 2 * halfWidth - 16, 12, TRIM),
  ];
}

function drawEntrance(random: Random, x: number): Drawing {
  return transformDrawing(x, 0, [
    drawPolygon([-44, 0, 44, 0, 80 + x / 4, 180, -80 + x / 4, 180], '#ddd5c6'),
    drawRectangle(-40, -152, 80, 136, TRIM),
    drawRectangle(-32, -144, 64, 128, random.pickItem(DOOR_COLORS)),
    drawRectangle(-20, -132, 40, 32, 'url(#glass)'),
    drawEllipse(22, -76, 4, 4, '#f1d58a'),
    drawRectangle(-52, -18, 104, 12, '#cfc8bb'),
    drawRectangle(-62, -6, 124, 12, '#bdb6a9'),
  ]);
}

function drawPorch(
  random: Random,
  x: number,
  wallColor: string,
  roofColor: string,
): Drawing {
  return [
    drawRectangle(x - 84, -170, 168, 152, SHADOW),
    drawEntrance(random, x),
    repeatDrawing(2, 160, 0, [
      drawRectangle(x - 88, -170, 16, 170, TRIM),
      drawRectangle(x - 94, -56, 28, 56, '#8d8479'),
    ]),
    drawGable(x, -176, 122, 72, wallColor, roofColor),
  ];
}

export function drawBungalow(random: Random): Drawing {
  const wallColor = random.pickItem(SIDING_COLORS);
  const roofColor = random.pickItem(ROOF_COLORS);
  return drawLandscape(random, [
    drawRectangle(170, -375, 46, 120, '#96594a'),
    drawWall(-330, 660, 205, wallColor),
    drawPolygon([-370, -200, -250, -335, 250, -335, 370, -200], roofColor),
    drawRectangle(-366, -204, 732, 10, TRIM),
    random.getBoolean()
      ? drawGable(-190, -202, 185, 150, wallColor, roofColor)
      : '',
    [-285, -200, 130, 215].map(x => drawWindow(x, -155, 72, 95)),
    drawPorch(random, 0, wallColor, roofColor),
    [-290, -180, 180, 290].map(x => drawShrub(random, x)),
  ]);
}

function drawCraftsman(random: Random): Drawing {
  const wallColor = random.pickItem(SIDING_COLORS);
  const roofColor = random.pickItem(ROOF_COLORS);
  return drawLandscape(random, [
    drawWall(110, 230, 180, wallColor),
    drawPolygon([110, -265, 300, -265, 368, -176, 110, -176], roofColor),
    drawPolygon([140, 0, 315, 0, 470, 180, 170, 180], '#c5c2bb'),
    drawRectangle(140, -135, 175, 135, random.pickItem([TRIM, WOOD])),
    repeatDrawing(4, 41, 0, drawRectangle(150, -122, 32, 20, 'url(#glass)')),
    repeatDrawing(3, 0, 30, drawRectangle(140, -90, 175, 3, SHADOW)),
    drawWall(-320, 430, 360, wallColor),
    drawGable(
      -105,
      -358,
      262,
      random.getInteger(120, 160),
      wallColor,
      roofColor,
    ),
    drawWindow(-123, -420, 36, 36),
    [-275, -140, -5].map(x => drawWindow(x, -325, 70, 72)),
    [-280, -195].map(x => drawWindow(x, -165, 72, 105)),
    drawPorch(random, 5, wallColor, roofColor),
    [-280, -165].map(x => drawShrub(random, x)),
  ]);
}

function drawModernHouse(random: Random): Drawing {
  return drawLandscape(random, [
    drawWall(-30, 370, 215, WOOD),
    drawRectangle(-30, -230, 400, 18, CHARCOAL),
    drawWall(-320, 340, 390, random.pickItem(SIDING_COLORS)),
    drawPolygon([-355, -428, 55, -402, 55, -386, -355, -386], CHARCOAL),
    [-345, -175].map(y => [
      drawWindow(-280, y, 160, 120, CHARCOAL),
      drawWindow(-85, y, 65, 120, CHARCOAL),
    ]),
    drawWindow(165, -170, 140, 125, CHARCOAL),
    drawEntrance(random, 85),
    [-270, -160, -50, 250].map(x => drawShrub(random, x)),
  ]);
}

export function drawHouse(random: Random): Drawing {
  return random.pickItem([
    drawBungalow,
    drawCraftsman,
    drawCraftsman,
    drawModernHouse,
  ])(random);
}

export function drawTownhouses(random: Random): Drawing {
  const hasGables = random.getBoolean();
  const frameColor = hasGables ? TRIM : CHARCOAL;
  return drawLandscape(
    random,
    [-230, 0, 230].map(x => {
      const wallColor = random.pickItem(SIDING_COLORS);
      return [
        drawWall(x - 114, 228, 410, wallColor),
        hasGables
          ? drawGable(x, -408, 124, 92, wallColor, CHARCOAL)
          : drawRectangle(x - 118, -424, 236, 16, CHARCOAL),
        [-372, -262].map(y => drawWindow(x - 75, y, 150, 76, frameColor)),
        drawWindow(x + 25, -138, 52, 72, frameColor),
        drawEntrance(random, x - 45),
        drawShrub(random, x + 65),
      ];
    }),
  );
}

export function drawCondominium(random: Random): Drawing {
  const balcony = [
    drawWindow(-290, -440, 100, 66, CHARCOAL),
    drawRectangle(-308, -398, 136, 32, '#dcebf088'),
    drawRectangle(-308, -400, 136, 3, CHARCOAL),
    drawRectangle(-312, -368, 144, 9, TRIM),
  ];
  return drawLandscape(random, [
    drawWall(-335, 670, 475, random.pickItem(SIDING_COLORS)),
    drawRectangle(-352, -490, 704, 18, CHARCOAL),
    drawWall(-335, 670, 165, random.pickItem(['#96594a', '#77726c', WOOD])),
    repeatDrawing(3, 0, 94, repeatDrawing(4, 160, 0, balcony)),
    [-285, 115].map(x => drawWindow(x, -130, 170, 85, CHARCOAL)),
    drawEntrance(random, 0),
    drawRectangle(-85, -166, 170, 14, CHARCOAL),
    [-270, -150, 150, 270].map(x => drawShrub(random, x)),
  ]);
}

export function drawLot(random: Random): Drawing {
  return drawLandscape(random, [
    [-260, 170, 300].map(x =>
      transformDrawing(x, 10, drawFir('#3d7053'), random.getNumber(0.9, 1.4)),
    ),
    [-120, 30].map(x => drawShrub(random, x)),
    repeatDrawing(2, 0, 30, drawRectangle(-600, 62, 1200, 10, '#c39a6b')),
    repeatDrawing(9, 145, 0, drawRectangle(-590, 44, 14, 86, WOOD, 3)),
  ]);
}

import type {Random} from '../random';
import {drawFir} from './landscape';
import {
  CHARCOAL,
  defineGradient,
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

const WALL_COLORS = ['#ece4d6', '#dde5df', '#e2e7ec', '#efe0d4', '#e8e6e1'];
const FLOOR_COLORS = ['#c99f6e', '#b08254', '#d8bb92', '#93694a'];
const FURNITURE_COLORS = [
  '#4f6f87',
  '#6f8b73',
  '#b66a4c',
  '#3d4c5c',
  '#9a9388',
];
const ACCENT_COLORS = ['#e0ad4e', '#d98e73', '#a9c2b5', '#c9b79c'];
const BRASS = '#c39b4e';

function drawRoom(
  random: Random,
  windowX: number,
  windowHeight: number,
): Drawing {
  return [
    defineGradient('glass', '#a5d0ec', '#eef7f4'),
    drawRectangle(0, 0, 1200, 600, random.pickItem(WALL_COLORS)),
    drawRectangle(0, 0, 1200, 26, TRIM),
    drawRectangle(0, 600, 1200, 200, random.pickItem(FLOOR_COLORS)),
    repeatDrawing(6, 0, 36, drawRectangle(0, 602, 1200, 2, SHADOW)),
    drawRectangle(0, 578, 1200, 24, TRIM),
    transformDrawing(windowX, 0, [
      drawWindow(0, 120, 280, windowHeight),
      [45, 100, 225].map(x =>
        transformDrawing(
          x,
          120 + windowHeight,
          drawFir('#7ba58c'),
          random.getNumber(0.3, 0.45),
        ),
      ),
      drawPolygon([0, 604, 280, 604, 400, 780, 40, 780], '#ffffff26'),
    ]),
  ];
}

function drawPlant(x: number, y: number, scale: number): Drawing {
  const leaves = [-48, -24, 0, 24, 48].map((angle, index) => [
    `<g transform="rotate(${angle} 0 -60)">`,
    drawEllipse(0, -150, 17, 88, index % 2 ? '#3f7650' : '#5b9463'),
    '</g>',
  ]);
  return transformDrawing(
    x,
    y,
    [
      drawEllipse(0, 0, 48, 8, SHADOW),
      leaves,
      drawPolygon([-42, -78, 42, -78, 32, 0, -32, 0], '#c4795a'),
    ],
    scale,
  );
}

function drawArtwork(random: Random, x: number, y: number): Drawing {
  return transformDrawing(x, y, [
    drawRectangle(0, 0, 130, 160, WOOD),
    drawRectangle(6, 6, 118, 148, TRIM),
    drawEllipse(
      random.getNumber(45, 85),
      56,
      22,
      22,
      random.pickItem(ACCENT_COLORS),
    ),
    drawPolygon(
      [18, 138, random.getNumber(40, 90), 70, 112, 138],
      random.pickItem(FURNITURE_COLORS),
    ),
  ]);
}

function drawPendantLamp(x: number, y: number): Drawing {
  return transformDrawing(x, y, [
    drawRectangle(-2, -y, 4, y, CHARCOAL),
    drawEllipse(0, 46, 16, 14, '#ffe9ad'),
    drawPolygon([-14, 0, 14, 0, 44, 46, -44, 46], BRASS),
  ]);
}

function drawCabinet(
  x: number,
  y: number,
  height: number,
  color: string,
): Drawing {
  return transformDrawing(x, y, [
    drawRectangle(0, 0, 120, height, color),
    drawRectangle(12, 12, 96, height - 24, '#00000012', 3),
    drawRectangle(118, 0, 2, height, SHADOW),
    drawRectangle(42, 26, 36, 6, BRASS, 3),
  ]);
}

function drawRug(color: string): Drawing {
  return [
    drawPolygon([330, 630, 1030, 630, 1130, 765, 230, 765], color),
    drawPolygon([348, 641, 1012, 641, 1090, 753, 270, 753], '#f3ede1dd'),
  ];
}

export function drawLivingRoom(random: Random): Drawing {
  const sofaColor = random.pickItem(FURNITURE_COLORS);
  const accentColor = random.pickItem(ACCENT_COLORS);
  return [
    drawRoom(random, 80, 340),
    [470, 620, 770].map(x => drawArtwork(random, x, 190)),
    drawRug(accentColor),
    drawEllipse(685, 655, 300, 16, SHADOW),
    repeatDrawing(2, 480, 0, drawRectangle(438, 620, 14, 36, WOOD)),
    drawRectangle(430, 420, 510, 190, sofaColor, 30),
    repeatDrawing(3, 156, 0, [
      drawRectangle(454, 436, 150, 100, '#ffffff1c', 18),
      drawRectangle(454, 542, 150, 48, '#ffffff33', 14),
    ]),
    repeatDrawing(2, 516, 0, drawRectangle(398, 492, 58, 134, sofaColor, 22)),
    repeatDrawing(2, 340, 0, drawRectangle(472, 466, 86, 80, accentColor, 18)),
    repeatDrawing(2, 190, 0, drawRectangle(585, 660, 10, 66, CHARCOAL)),
    drawEllipse(685, 660, 150, 22, WOOD),
    drawPlant(685, 660, 0.3),
    drawPlant(1080, 640, 1.15),
    drawPendantLamp(1010, 200),
  ];
}

export function drawKitchen(random: Random): Drawing {
  const cabinetColor = random.pickItem(FURNITURE_COLORS);
  const stool = [
    repeatDrawing(2, 56, 0, drawRectangle(408, 630, 7, 130, CHARCOAL)),
    drawRectangle(395, 616, 90, 20, WOOD, 10),
  ];
  return [
    drawRoom(random, 350, 230),
    [60, 180, 680, 800].map(x => drawCabinet(x, 110, 190, TRIM)),
    repeatDrawing(7, 120, 0, drawCabinet(70, 440, 162, cabinetColor)),
    drawRectangle(60, 424, 860, 18, TRIM),
    `<path d="M490 424v-56a18 18 0 0 1 36 0v12" fill="none" stroke="${BRASS}" stroke-width="8"/>`,
    drawPlant(150, 424, 0.42),
    drawRectangle(945, 190, 195, 418, '#c3c9cd', 10),
    drawRectangle(945, 450, 195, 4, SHADOW),
    repeatDrawing(2, 24, 0, drawRectangle(1027, 280, 7, 130, CHARCOAL, 3)),
    drawEllipse(600, 728, 320, 16, SHADOW),
    drawRectangle(330, 540, 540, 186, cabinetColor),
    drawRectangle(330, 540, 540, 186, SHADOW),
    drawRectangle(305, 518, 590, 26, TRIM, 4),
    repeatDrawing(3, 22, 0, drawEllipse(700, 490, 13, 13, '#e9a23b')),
    drawPolygon([672, 494, 772, 494, 752, 518, 692, 518], WOOD),
    repeatDrawing(3, 160, 0, stool),
    [325, 655].map(x => drawPendantLamp(x, 240)),
  ];
}

export function drawBedroom(random: Random): Drawing {
  const accentColor = random.pickItem(ACCENT_COLORS);
  const blanketColor = random.pickItem(FURNITURE_COLORS);
  return [
    drawRoom(random, 50, 320),
    [540, 690].map(x => drawArtwork(random, x, 150)),
    drawRug(accentColor),
    [335, 905].map(x => drawCabinet(x, 510, 105, WOOD)),
    drawRectangle(470, 355, 420, 220, blanketColor, 30),
    repeatDrawing(2, 190, 0, drawRectangle(500, 440, 170, 84, TRIM, 26)),
    drawRectangle(620, 468, 120, 58, accentColor, 16),
    drawPolygon([480, 520, 880, 520, 945, 640, 415, 640], '#ffffff'),
    drawEllipse(680, 716, 295, 14, SHADOW),
    drawPolygon(
      [448, 575, 912, 575, 948, 640, 948, 712, 412, 712, 412, 640],
      blanketColor,
    ),
    drawRectangle(412, 640, 536, 72, SHADOW),
    [395, 965].map(x => drawPendantLamp(x, 340)),
    drawPlant(1115, 650, 0.95),
  ];
}

export function drawBathroom(random: Random): Drawing {
  const vanityColor = random.pickItem(FURNITURE_COLORS);
  return [
    drawRoom(random, 200, 230),
    drawRectangle(0, 400, 1200, 180, TRIM),
    repeatDrawing(
      5,
      0,
      36,
      repeatDrawing(
        15,
        80,
        0,
        drawRectangle(
          1,
          401,
          77,
          33,
          random.pickItem(['#b9d0cb', '#c5d2de', '#ded5c6']),
        ),
      ),
    ),
    drawEllipse(340, 690, 220, 16, SHADOW),
    `<path d="M150 520v-80a22 22 0 0 1 44 0v14M900 452v-34h26" fill="none" stroke="${BRASS}" stroke-width="9"/>`,
    '<path d="M105 530h470q-10 160-120 160h-230q-110 0-120-160z" fill="#fff"/>',
    drawRectangle(92, 514, 496, 22, '#f1f1ee', 11),
    drawRectangle(430, 512, 80, 105, random.pickItem(ACCENT_COLORS), 6),
    drawEllipse(900, 255, 112, 112, BRASS),
    drawEllipse(900, 255, 104, 104, 'url(#glass)'),
    repeatDrawing(3, 120, 0, drawCabinet(720, 495, 150, vanityColor)),
    drawRectangle(708, 480, 384, 16, TRIM),
    drawRectangle(835, 450, 130, 32, '#fff', 14),
    drawPlant(1045, 480, 0.36),
    [735, 1065].map(x => drawPendantLamp(x, 200)),
  ];
}

import type {Random} from '../random';
import {
  defineGradient,
  drawEllipse,
  drawPolygon,
  drawRectangle,
  transformDrawing,
  SHADOW,
  type Drawing,
} from './shapes';

const GROUND_Y = 620;

const LIGHTINGS = [
  {sky: ['#6fb1e4', '#e3f2fa'], glass: ['#5c87a8', '#a9cde0']},
  {sky: ['#8fc3dc', '#fbf0d9'], glass: ['#557b94', '#b7d3dc']},
  {sky: ['#7f9fd0', '#fbd3ae'], glass: ['#f2b45c', '#ffe6a8']},
  {sky: ['#a9c6d3', '#eef3ee'], glass: ['#f0c479', '#fdeec4']},
] as const;
const FOLIAGE_COLORS = [
  '#5f9150',
  '#79a557',
  '#4c8055',
  '#d08a3e',
  '#b9553d',
  '#eab3c0',
];
const FLOWER_COLORS = ['#f3d1dc', '#fff6dc', '#b9a7e0', '#f0a35e'];

export function drawFir(color: string): Drawing {
  return [
    drawRectangle(-7, -40, 14, 40, '#5b4433'),
    [0, 1, 2, 3].map(tier =>
      transformDrawing(
        0,
        -30 - tier * 58,
        [
          drawPolygon([-76, 0, 0, -135, 76, 0], color),
          drawPolygon([14, 0, 0, -135, 76, 0], SHADOW),
        ],
        1 - tier * 0.17,
      ),
    ),
  ];
}

function drawMaple(color: string): Drawing {
  return [
    drawEllipse(0, 0, 90, 12, SHADOW),
    drawPolygon([-12, 0, -6, -170, 6, -170, 12, 0], '#65493a'),
    drawEllipse(-55, -165, 62, 52, color),
    drawEllipse(52, -172, 68, 58, color),
    drawEllipse(52, -172, 68, 58, SHADOW),
    drawEllipse(-4, -222, 82, 74, color),
    drawEllipse(-26, -244, 42, 32, '#ffffff22'),
  ];
}

export function drawShrub(random: Random, x: number): Drawing {
  const flowerColor = random.pickItem(FLOWER_COLORS);
  return transformDrawing(x, 4, [
    drawEllipse(-22, -12, 34, 24, '#3f7048'),
    drawEllipse(16, -18, 38, 30, '#528653'),
    Array.from({length: 9}, () =>
      drawEllipse(
        random.getNumber(-40, 42),
        random.getNumber(-32, 0),
        4,
        4,
        flowerColor,
      ),
    ),
  ]);
}

function drawBackdrop(random: Random): Drawing {
  const cloud = [
    drawRectangle(0, 0, 190, 36, '#fff', 18),
    drawEllipse(70, 2, 42, 30, '#fff'),
    drawEllipse(120, 6, 32, 22, '#fff'),
  ];
  return [
    drawRectangle(0, 0, 1200, GROUND_Y, 'url(#sky)'),
    [0, 420, 840].map(x =>
      transformDrawing(
        x + random.getNumber(0, 200),
        random.getNumber(60, 190),
        cloud,
        random.getNumber(0.5, 1.1),
      ),
    ),
    transformDrawing(random.getNumber(100, 1100), 560, [
      drawPolygon(
        [-520, 0, -110, -250, -30, -310, 50, -300, 130, -240, 520, 0],
        '#a9bdd0',
      ),
      drawPolygon(
        [
          -110, -250, -30, -310, 50, -300, 130, -240, 60, -256, 10, -222, -40,
          -258,
        ],
        '#f7fafc',
      ),
    ]),
    drawEllipse(200, 610, 620, 150, '#93b3a5'),
    drawEllipse(1050, 620, 560, 140, '#84a897'),
    Array.from({length: 22}, (_, index) =>
      transformDrawing(
        index * 57,
        GROUND_Y,
        drawFir('#628d7a'),
        random.getNumber(0.4, 0.75),
      ),
    ),
    drawRectangle(0, GROUND_Y - 20, 1200, 200, 'url(#lawn)'),
  ];
}

/** The origin of `subject` is the middle of its ground line. */
export function drawLandscape(random: Random, subject: Drawing): Drawing {
  const {sky, glass} = random.pickItem(LIGHTINGS);
  return [
    defineGradient('sky', sky[0], sky[1]),
    defineGradient('glass', glass[0], glass[1]),
    defineGradient('lawn', '#8fb568', '#5e9150'),
    drawBackdrop(random),
    transformDrawing(
      random.getNumber(1020, 1120),
      640,
      drawFir('#2f6049'),
      random.getNumber(1.3, 1.8),
    ),
    transformDrawing(600, GROUND_Y, subject),
    transformDrawing(
      random.getNumber(60, 150),
      690,
      drawMaple(random.pickItem(FOLIAGE_COLORS)),
      random.getNumber(1, 1.4),
    ),
  ];
}

/** SVG markup, in painting order. */
export type Drawing = string | Drawing[];

export const PICTURE_WIDTH = 1200;
export const PICTURE_HEIGHT = 800;
export const TRIM = '#fbf8f1';
export const CHARCOAL = '#33383d';
export const SHADOW = '#1018201f';
export const WOOD = '#a9784b';

export function serializeDrawing(drawing: Drawing): string {
  return typeof drawing === 'string'
    ? drawing
    : drawing.map(serializeDrawing).join('');
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  cornerRadius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

/** `coordinates` alternates x and y. */
export function drawPolygon(coordinates: number[], fill: string): string {
  return `<polygon points="${coordinates.join(' ')}" fill="${fill}"/>`;
}

export function transformDrawing(
  x: number,
  y: number,
  drawing: Drawing,
  scale = 1,
): Drawing {
  return [
    `<g transform="translate(${x} ${y}) scale(${scale})">`,
    drawing,
    '</g>',
  ];
}

export function repeatDrawing(
  count: number,
  stepX: number,
  stepY: number,
  drawing: Drawing,
): Drawing {
  return Array.from({length: count}, (_, index) =>
    transformDrawing(index * stepX, index * stepY, drawing),
  );
}

/** Defines the fill `url(#id)`. */
export function defineGradient(
  id: string,
  topColor: string,
  bottomColor: string,
): string {
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;
}

/** The scene defines the gradient `glass`. */
export function drawWindow(
  x: number,
  y: number,
  width: number,
  height: number,
  frameColor = TRIM,
): Drawing {
  return transformDrawing(x, y, [
    drawRectangle(-7, -2, width + 14, height + 16, SHADOW),
    drawRectangle(-7, -7, width + 14, height + 14, frameColor),
    drawRectangle(0, 0, width, height, 'url(#glass)'),
    drawPolygon([0, 0, width * 0.7, 0, 0, height * 0.8], '#ffffff2e'),
    drawRectangle(width / 2 - 2, 0, 4, height, frameColor),
    drawRectangle(0, height * 0.38, width, 4, frameColor),
  ]);
}

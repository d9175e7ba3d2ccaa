type Context = OffscreenCanvasRenderingContext2D;

export const sceneSize = { width: 600, height: 800 };

/** Alternating bar and gap widths. They look like a barcode and encode nothing. */
const barWidths = '11131213211222121221411111111132123111141312121331121222111';

function fillPath(context: Context, color: string, svgPath: string) {
  context.fillStyle = color;
  context.fill(new Path2D(svgPath));
}

function drawCounter(context: Context) {
  const lighting = context.createRadialGradient(280, 340, 60, 300, 400, 560);
  lighting.addColorStop(0, '#9c8468');
  lighting.addColorStop(1, '#2f261d');
  context.fillStyle = lighting;
  context.fillRect(0, 0, sceneSize.width, sceneSize.height);
  for (let y = 10; y < sceneSize.height; y += 37) {
    fillPath(context, '#00000014', `M0 ${y} q300 ${(y % 5) * 6} 600 -8 v3 q-300 14 -600 7 z`);
  }
}

function drawCarton(context: Context, hue: number) {
  context.filter = 'blur(14px)';
  fillPath(context, '#00000080', 'M-140 -170 h310 v370 l-30 30 h-280 z');
  context.filter = 'none';
  fillPath(context, '#f4efe6', 'M-150 -180 h280 v390 h-280 z');
  fillPath(context, `hsl(${hue} 45% 34%)`, 'M-150 -180 h280 v92 h-280 z');
  fillPath(context, `hsl(${hue} 38% 48%)`, 'M-150 -180 l34 -32 h276 l-30 32 z');
  fillPath(context, '#b9b1a2', 'M130 -180 l30 -32 v384 l-30 38 z');
  context.fillStyle = '#ffffff';
  context.font = 'bold 26px sans-serif';
  context.fillText('MIXER GRINDER', -128, -136);
  context.font = '16px sans-serif';
  context.fillText('750 W · 3 steel jars', -128, -110);
}

function drawTear(context: Context) {
  fillPath(context, '#c9a877', 'M130 96 l-34 22 l8 14 l-42 20 l10 18 l-38 40 h96 z');
  fillPath(context, '#4a3822', 'M130 124 l-20 16 l4 10 l-26 14 l8 14 l-20 32 h54 z');
}

function drawBarcodeLabel(context: Context) {
  fillPath(context, '#ffffff', 'M-122 -70 h226 v138 h-226 z');
  let x = -104;
  [...barWidths].forEach((digit, index) => {
    const width = Number(digit) * 2;
    if (index % 2 === 0) fillPath(context, '#1b1b1b', `M${x} -54 h${width} v84 h${-width} z`);
    x += width;
  });
  context.font = '19px monospace';
  context.fillText('8 901234 567890', -96, 54);
}

/** Draws a torn carton on a counter. Each `variantIndex` gives another angle and colour. */
export function drawCameraScene(variantIndex: number, scale: number): OffscreenCanvas {
  const canvas = new OffscreenCanvas(sceneSize.width * scale, sceneSize.height * scale);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.scale(scale, scale);
  drawCounter(context);
  context.translate(sceneSize.width / 2, sceneSize.height / 2);
  context.rotate(Math.sin(variantIndex * 2 - 0.2) / 5);
  drawCarton(context, 175 + variantIndex * 67);
  drawTear(context);
  drawBarcodeLabel(context);
  return canvas;
}

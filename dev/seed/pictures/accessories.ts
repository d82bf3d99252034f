import type { Picture } from './renderPicture';
import { drawDots, drawLine, drawPanel, drawShade, drawStitches, standOnPlinth } from './shapes';

function drawLaces(eyelets: [number, number][], offset: string, color: string): string {
  const laces = eyelets.map(
    ([x, y]) =>
      drawLine(`M${x} ${y}l${offset}`, '#0003', 9) + drawLine(`M${x} ${y}l${offset}`, color, 6),
  );
  return drawDots(eyelets, 7, 'url(#brass)') + laces.join('');
}

export function drawBag(color: string, wallColor: string): Picture {
  const handle = 'M200 300C190 100 410 100 400 300';
  const flap = 'M140 290h320q16 0 18 18l8 100q2 46-46 50-140 20-280 0-48-4-46-50l8-100q2-18 18-18z';
  return standOnPlinth(wallColor, [
    drawLine(handle, color, 20),
    drawLine(handle, '#0002', 20),
    drawStitches(handle),
    drawDots(
      [
        [200, 286],
        [400, 286],
      ],
      17,
      'url(#brass)',
    ),
    drawPanel('M130 300h340l26 232q4 42-38 42H142q-42 0-38-42z', color),
    drawStitches('M128 450l-9 84q-2 26 26 26h310q28 0 26-26l-9-84'),
    `<g transform="translate(0 10)">${drawShade(flap, 0.2)}</g>`,
    drawPanel(flap, color),
    drawStitches('M136 308l-8 100q0 32 34 36 138 20 276 0 34-4 34-36l-8-100'),
    '<rect x="262" y="428" width="76" height="58" rx="12" fill="url(#brass)" stroke="#8A6420" stroke-width="1.5"/>',
    drawLine('M284 457h32', '#8A6420', 10),
    drawLine('M284 455h32', '#FBEFC6', 6),
  ]);
}

export function drawSneaker(color: string, trimColor: string, wallColor: string): Picture {
  return standOnPlinth(wallColor, [
    drawPanel('M96 350q60 10 120-16l10 70H100z', '#4A4450'),
    drawPanel('M200 350q14-56 46-46l36 62-50 30z', color),
    drawPanel(
      'M66 520q-12-90 18-176 14-10 26 6 40 54 88 14l40-30q80 66 176 98 120 14 128 92z',
      color,
    ),
    drawPanel('M84 344q14-10 26 6l16 18q-10 40-58 44 4-36 16-68z', trimColor),
    drawPanel('M168 520l66-112 22 14-56 98zM220 520l52-88 22 13-42 75z', trimColor),
    drawShade('M420 433q114 14 122 91H396q-4-56 24-91z', 0.07),
    drawStitches('M424 440q-24 34-20 80M66 448q62 6 78 72M212 368q80 70 192 96', '#8888'),
    drawLaces(
      [
        [246, 372],
        [277, 394],
        [309, 413],
        [342, 428],
        [376, 440],
      ],
      '22-20',
      '#FFFFFF',
    ),
    drawPanel('M60 510q240 22 482 2 12 26 0 48H64q-12-24-4-50z', '#FFFFFF'),
    drawStitches('M68 526q236 20 468 2', '#0003'),
    drawPanel('M62 556h482q-4 18-24 18H82q-18 0-20-18z', '#C9955B'),
  ]);
}

export function drawBoot(color: string, wallColor: string): Picture {
  const treads = [104, 146, 188, 300, 342, 384, 426, 468]
    .map((x) => `M${x} 556h30l-3 20h-24z`)
    .join('');
  return standOnPlinth(wallColor, [
    drawLine('M112 230q-20-60 4-56t12 50', '#4A3222', 9),
    drawPanel('M250 220q10-52 52-42l6 120h-60z', color),
    drawPanel(
      'M108 226l186-14q-4 130 62 178 30 22 80 28 86 12 86 104H96q-16-70 8-140 12-70 4-156z',
      color,
    ),
    drawPanel('M104 208q90 4 150-14 12 26 0 50-70 20-146 12-10-24-4-48z', '#4A3222'),
    drawShade('M102 392q96 8 112 130H96q-14-64 6-130z'),
    drawShade('M254 216l40-4q-4 130 62 178l-28 40q-80-60-74-214z', 0.08),
    drawStitches('M104 404q84 10 98 114M244 256q0 122 72 180l-34 82M234 260q0 120 68 180l-32 78'),
    drawLaces(
      [
        [272, 240],
        [275, 278],
        [283, 316],
        [299, 352],
        [324, 384],
      ],
      '26-12',
      '#6B4226',
    ),
    drawPanel('M88 514h440q8 10 0 22H88q-6-12 0-22z', '#E8CFA0'),
    drawStitches('M98 525h424', '#6B4226'),
    drawPanel(`M90 536h438q0 24-20 26H284l-30-14h-22v14H94z${treads}`, '#4A3222'),
  ]);
}

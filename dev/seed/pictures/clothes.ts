import type { Picture } from './renderPicture';
import { drawDots, drawLine, drawPanel, drawShade, drawStitches, hangOnRail } from './shapes';

/** Draws `leftHalf` and its mirror image. */
function mirrorShape(leftHalf: string): string {
  return `${leftHalf}<g transform="matrix(-1 0 0 1 600 0)">${leftHalf}</g>`;
}

export function drawCoat(color: string, wallColor: string): Picture {
  const body =
    'M258 132 182 166c8 90 26 170 26 236-16 100-34 220-42 322q134 30 268 0c-8-102-26-222-42-322 0-66 18-146 26-236l-76-34z';
  return hangOnRail(wallColor, body, [
    mirrorShape(
      drawPanel('M184 165c-34 18-46 110-72 372q26 14 58 8l46-270z', color) +
        drawLine('M116 500q28 13 60 8'),
    ),
    drawPanel(body, color),
    drawShade('M262 134h76l-38 130z', 0.45),
    drawShade(
      'M238 430q-20 150-22 302l16 2q-6-160 6-304zM366 430q22 150 22 302l-16 2q4-160-6-304z',
    ),
    drawLine('M300 300 324 340l6 398'),
    mirrorShape(
      drawPanel('M252 160l-36 50 84 122v-70z', color) +
        drawPanel('M262 124l-40 44 16 22 34-4z', color) +
        drawPanel('M200 486l62 8-3 22-62-8z', color),
    ),
    drawDots(
      [
        [264, 330],
        [344, 330],
        [264, 366],
        [344, 366],
      ],
      7,
      '#3A2A20',
    ),
    drawPanel('M206 390q94 14 188 0v28q-94 14-188 0z', color),
    drawPanel('M312 414l34 120 22-8-38-116z', color),
    '<rect x="282" y="391" width="40" height="38" rx="7" fill="none" stroke="#3A2A20" stroke-width="6"/>',
    drawStitches('M172 706q128 28 256 0', '#0003'),
  ]);
}

export function drawDress(color: string, wallColor: string, flowerColor: string): Picture {
  const skirt =
    'M234 346C196 440 140 590 108 704q40 34 82 18 50 30 110 12 60 18 110-12 42 16 82-18C460 590 404 440 366 346z';
  const bodice =
    'M226 146l26-10q14 76 48 100 34-24 48-100l26 10q-4 60 18 96-16 50-26 108H234q-10-58-26-108 22-36 18-96z';
  const flower =
    drawDots(
      [
        [0, -6],
        [6, -2],
        [4, 5],
        [-4, 5],
        [-6, -2],
      ],
      3.8,
      flowerColor,
    ) + drawDots([[0, 0]], 2.6, '#F0A81C');
  return hangOnRail(wallColor, skirt + bodice, [
    `<pattern id="print" width="62" height="62" patternUnits="userSpaceOnUse" patternTransform="rotate(18)">
      <rect width="62" height="62" fill="${color}" stroke="${color}" stroke-width="2"/>
      <g transform="translate(15 15)">${flower}</g><g transform="translate(46 45) scale(.7)">${flower}</g>
      ${drawDots(
        [
          [45, 12],
          [14, 47],
        ],
        1.8,
        flowerColor,
      )}
    </pattern>`,
    `<path d="${skirt}${bodice}" fill="${color}"/>`,
    drawPanel(skirt, 'url(#print)'),
    mirrorShape(
      drawShade(
        'M254 360q-50 190-64 362l26 10q8-190 38-372zM290 360q-14 200-6 378l16-4q-14-190-10-374z',
        0.16,
      ),
    ),
    drawPanel(bodice, 'url(#print)'),
    drawPanel('M231 334q69 10 138 0v24q-69 10-138 0z', flowerColor),
    mirrorShape(drawPanel('M300 350l-30 92 16 2zM300 350q-50-38-50-4t50 4z', flowerColor)),
  ]);
}

export function drawSweater(color: string, stripeColor: string, wallColor: string): Picture {
  const body =
    'M252 136 166 172c12 140 16 280 8 410q126 22 252 0c-8-130-4-270 8-410l-86-36q-48 44-96 0z';
  return hangOnRail(wallColor, body, [
    `<pattern id="print" width="600" height="46" patternUnits="userSpaceOnUse">
      <rect width="600" height="46" fill="${color}"/><rect y="24" width="600" height="14" fill="${stripeColor}"/>
    </pattern>
    <pattern id="rib" width="8" height="800" patternUnits="userSpaceOnUse">
      <rect width="8" height="800" fill="${color}"/><rect width="2" height="800" opacity=".14"/>
    </pattern>`,
    mirrorShape(
      drawPanel('M92 570l2 52q24 8 48 2l8-52z', 'url(#rib)') +
        drawPanel('M168 171C112 200 84 420 84 572q34 16 72 4l44-290z', 'url(#print)'),
    ),
    drawPanel('M180 578v46q120 20 240 0v-46z', 'url(#rib)'),
    drawPanel('M250 134q50-12 100 0v50H250z', color),
    drawShade('M250 134q50-12 100 0v50H250z', 0.25),
    drawPanel(body, 'url(#print)'),
    drawPanel('M254 130q46 50 92 0l18 10q-64 80-128 0z', 'url(#rib)'),
    mirrorShape(drawShade('M178 300q34 120 22 284l-24-2q8-150 2-282z', 0.06)),
  ]);
}

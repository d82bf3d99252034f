import type { Picture } from './renderPicture';

/** A filled shape, shaded from side to side. */
export function drawPanel(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/><path d="${path}" fill="url(#volume)" stroke="#000" stroke-opacity=".14" stroke-width="1.5"/>`;
}

export function drawLine(path: string, color = '#0003', width = 2): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function drawStitches(path: string, color = '#fff8'): string {
  return `<g stroke-dasharray="5 6">${drawLine(path, color, 1.8)}</g>`;
}

export function drawShade(path: string, opacity = 0.1): string {
  return `<path d="${path}" opacity="${opacity}"/>`;
}

export function drawDots(points: [number, number][], radius: number, fill: string): string {
  return points
    .map(([x, y]) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`)
    .join('');
}

function drawWall(color: string): string {
  return `<rect width="600" height="800" fill="${color}"/>
    <path d="M70 800V300a230 230 0 0 1 460 0v500z" fill="#fff" opacity=".28"/>
    <rect width="600" height="800" fill="url(#light)"/>`;
}

/** Hangs a garment from a rail. `outline` casts its shadow on the wall. */
export function hangOnRail(wallColor: string, outline: string, parts: string[]): Picture {
  return [
    drawWall(wallColor),
    `<g transform="translate(14 12)">${drawShade(outline, 0.08)}</g>`,
    drawLine('M0 62H600', '#B08D57', 9),
    drawLine('M300 122V96c0-12 18-14 18-30a18 18 0 0 0-36 0', '#6B6572', 4),
    drawLine('M205 160 300 122l95 38', '#A9764A', 13),
    ...parts,
  ].join('');
}

/** Stands an item, whose base is at y = 570, on a plinth. */
export function standOnPlinth(wallColor: string, parts: string[]): Picture {
  return [
    drawWall(wallColor),
    drawPanel('M24 570v240h552V570z', '#F3EEE6'),
    '<ellipse cx="300" cy="570" rx="276" ry="48" fill="#FDFBF7"/>',
    '<ellipse cx="308" cy="573" rx="215" ry="11" opacity=".35" filter="url(#blur)"/>',
    ...parts,
  ].join('');
}

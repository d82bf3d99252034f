import sharp from 'sharp';

/** SVG elements on a canvas of 600 by 800. */
export type Picture = string;

const definitions = `
  <radialGradient id="light" cx=".35" cy=".25" r=".95">
    <stop stop-color="#fff" stop-opacity=".55"/><stop offset=".6" stop-color="#fff" stop-opacity="0"/>
    <stop offset="1" stop-opacity=".1"/>
  </radialGradient>
  <linearGradient id="volume">
    <stop stop-opacity=".12"/><stop offset=".28" stop-color="#fff" stop-opacity=".14"/>
    <stop offset=".6" stop-opacity="0"/><stop offset="1" stop-opacity=".2"/>
  </linearGradient>
  <linearGradient id="brass" x2="1" y2="1"><stop stop-color="#F6E0A4"/><stop offset="1" stop-color="#B98A35"/></linearGradient>
  <filter id="blur" x="-30%" y="-300%" width="160%" height="700%"><feGaussianBlur stdDeviation="9"/></filter>`;

export function renderPicture(picture: Picture): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 600 800"
    stroke-linecap="round" stroke-linejoin="round"><defs>${definitions}</defs>${picture}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

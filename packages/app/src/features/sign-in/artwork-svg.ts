import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";

const PHONE_RECT = `width="176" height="364" rx="24"`;
const INK = "#26262b";
const PAPER = "#fffaf2";

function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = height / 2,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function drawHotspot(x: number, y: number, width: number, height: number): string {
  const rect = `x="${x}" y="${y}" width="${width}" height="${height}" rx="8"`;
  return `<rect ${rect} fill="none" stroke="${MARK_COLORS.halo}" stroke-width="4"/>
    <rect ${rect} fill="${MARK_COLORS.hotspot}" fill-opacity=".16" stroke="${MARK_COLORS.hotspot}" stroke-width="2"/>`;
}

function drawPhone(x: number, y: number, content: string, outlineColor: string): string {
  return `<g transform="translate(${x} ${y})">
    <rect y="8" ${PHONE_RECT} fill="#000" opacity=".07"/>
    <rect ${PHONE_RECT} fill="${PAPER}" stroke="${outlineColor}"/>${content}</g>`;
}

function drawSailboat(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M2-52Q26-30 30-4H2Z" fill="#fff"/><path d="M-2-42V-4H-24Z" fill="#ffe9d2"/>
    <path d="M-28 0H34L24 11H-19Z" fill="${INK}"/></g>`;
}

function drawListRow(y: number, pictureColor: string): string {
  return `${drawRect(16, y, 48, 48, pictureColor, 10)}${drawSailboat(39, y + 33, 0.48)}
    ${drawRect(74, y + 12, 60, 8, INK)}${drawRect(74, y + 28, 40, 6, "#cfc8bc")}`;
}

const WELCOME_SCREEN = `
  <path d="M8 25A17 17 0 0 1 25 8H151A17 17 0 0 1 168 25V180H8Z" fill="#ff9a6b"/>
  ${drawCircle(104, 112, 58, "#ffb27d")}${drawCircle(104, 112, 36, "#ffe3a3")}
  <path d="M8 150Q28 140 48 150T88 150T128 150T168 150V200H8Z" fill="#2aa6a6"/>
  ${drawSailboat(72, 156, 1.25)}
  <path d="M8 182Q28 192 48 182T88 182T128 182T168 182V213A17 17 0 0 1 151 230H25A17 17 0 0 1 8 213Z" fill="#12707c"/>
  ${drawRect(18, 250, 112, 11, INK)}${drawRect(18, 272, 136, 6, "#cfc8bc")}${drawRect(18, 285, 88, 6, "#cfc8bc")}
  ${drawRect(18, 314, 140, 30, "#12707c")}${drawRect(64, 326, 48, 6, "#fff")}
  ${drawHotspot(12, 308, 152, 42)}`;

const LIST_SCREEN = `
  ${drawRect(16, 30, 76, 11, INK)}${drawCircle(149, 35, 11, "#ffd9bf")}
  ${drawRect(16, 58, 144, 26, "#f0e9dd")}${drawRect(30, 68, 52, 6, "#cfc8bc")}
  ${drawListRow(104, "#9d8cf0")}${drawListRow(172, "#ff9a6b")}${drawListRow(240, "#2aa6a6")}
  ${drawRect(0, 316, 176, 1, "#e6dfd2")}
  ${drawCircle(40, 340, 7, "#12707c")}${drawCircle(88, 340, 7, "#cfc8bc")}${drawCircle(136, 340, 7, "#cfc8bc")}
  ${drawHotspot(10, 166, 156, 60)}${drawHotspot(70, 325, 36, 30)}${drawHotspot(118, 325, 36, 30)}`;

const CONFIRMATION_SCREEN = `
  <rect ${PHONE_RECT} fill="#12707c"/>
  ${drawCircle(88, 140, 54, "#1c848d")}${drawCircle(88, 140, 36, "#ffe3a3")}
  <path d="M73 141L84 152L104 130" fill="none" stroke="#12707c" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
  ${drawRect(40, 218, 96, 11, "#fff")}${drawRect(28, 240, 120, 6, "#6fb9bd")}${drawRect(52, 253, 72, 6, "#6fb9bd")}
  ${drawRect(18, 314, 140, 30, PAPER)}${drawRect(64, 326, 48, 6, "#12707c")}`;

/** A tap on a hotspot, and the trail of dots that leads from it to the target screen. */
function drawLink(x: number, y: number, curve: string, color: string): string {
  return `<path d="M${x} ${y}${curve}" fill="none" stroke="${color}" stroke-width="5" stroke-linecap="round" stroke-dasharray=".1 12"/>
    <circle cx="${x}" cy="${y}" r="15" fill="#fff" stroke="${MARK_COLORS.hotspot}" stroke-width="3"/>
    ${drawCircle(x, y, 7, MARK_COLORS.hotspot)}`;
}

/** Three linked screens. The screens keep their colours in both themes, as a designer's would. */
export function renderArtworkSvg({ accent, outline }: { accent: string; outline: string }): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 684 440">
    ${drawPhone(2, 2, WELCOME_SCREEN, outline)}
    ${drawPhone(254, 64, LIST_SCREEN, outline)}
    ${drawPhone(506, 14, CONFIRMATION_SCREEN, outline)}
    ${drawLink(166, 331, "C236 331 190 206 248 196", accent)}
    ${drawLink(420, 260, "C488 260 442 160 500 152", accent)}</svg>`;
}

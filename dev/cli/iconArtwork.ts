// The app icon: three fanned cards, the front one with a keyhole and two fields, on a 1024-unit canvas.

export interface IconPalette {
  frontCard: string;
  rearCards: string;
  /** When absent, the keyhole and the fields are cut out of the front card. */
  marks?: { keyhole: string; fields: string };
}

export interface IconOptions {
  palette: IconPalette;
  /** 1 fills an iOS icon. Android's adaptive and splash icons are cropped to a smaller circle. */
  scale: number;
  background?: { color: string; cornerRadius: number };
}

const CARD = 'x="-196" y="-266" width="392" height="532" rx="64"';
const REAR_CARD_TRANSFORMS = [-1, 1].map(
  (side) => `translate(${side * 160} 8) rotate(${side * 13}) scale(0.83)`,
);
const CARD_GAP = 22;

function drawFrontCardMarks(keyholeColor: string, fieldColor: string): string {
  return `
    <circle cy="-124" r="66" fill="${keyholeColor}"/>
    <path d="M-18 -100h36l24 116h-84z" fill="${keyholeColor}" stroke="${keyholeColor}" stroke-width="20"
      stroke-linejoin="round"/>
    <path d="M-108 110h216M-108 184h120" stroke="${fieldColor}" stroke-width="38" stroke-linecap="round"/>`;
}

/** The gap around the front card is transparent, so the drawing also works where only its alpha is used. */
export function drawIcon({ palette, scale, background }: IconOptions): string {
  const { marks } = palette;
  const rearCards = REAR_CARD_TRANSFORMS.map((transform) => `<rect ${CARD} transform="${transform}"/>`);
  const canvas = 'x="-512" y="-512" width="1024" height="1024"';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
    <mask id="gap">
      <rect ${canvas} fill="white"/>
      <rect ${CARD} fill="black" stroke="black" stroke-width="${CARD_GAP * 2}"/>
    </mask>
    <mask id="marks">
      <rect ${canvas} fill="white"/>
      ${drawFrontCardMarks('black', 'black')}
    </mask>
    ${background ? `<rect ${canvas} rx="${background.cornerRadius}" fill="${background.color}"/>` : ''}
    <g transform="scale(${scale})">
      <g fill="${palette.rearCards}" mask="url(#gap)">${rearCards.join('')}</g>
      <rect ${CARD} fill="${palette.frontCard}" mask="${marks ? 'none' : 'url(#marks)'}"/>
      ${marks ? drawFrontCardMarks(marks.keyhole, marks.fields) : ''}
    </g>
  </svg>`;
}

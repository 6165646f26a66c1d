const BASE_COLOURS = {
  white: '#FFFFFF',
  pale: '#E9EDF2',
  steel: '#BCC5CF',
  grey: '#9AA4B0',
  slate: '#5F6B7A',
  black: '#3A4350',
  ink: '#1B222C',
  brown: '#8A5432',
  blue: '#2670CE',
  navy: '#17436F',
  red: '#D8382E',
  orange: '#F28522',
  yellow: '#F7CB2D',
  green: '#25995A',
  earth: '#25995A',
  violet: '#8460C4',
  copper: '#DB8A4E',
  brass: '#D9B04C',
  wood: '#E3B980',
  glow: '#FFEFB0',
  glass: '#CFE0EC',
};

const mixColours = (firstHex, secondHex, share) => {
  const getChannel = (hex, offset) =>
    parseInt(hex.slice(offset, offset + 2), 16);
  const channels = [1, 3, 5].map(offset =>
    Math.round(
      getChannel(firstHex, offset) * (1 - share) +
        getChannel(secondHex, offset) * share,
    ),
  );
  return `rgb(${channels})`;
};

/** Each colour's `base` fill, with its `highlight`, `shade` and `outline` tones. */
export const PALETTE = Object.fromEntries(
  Object.entries(BASE_COLOURS).map(([name, base]) => [
    name,
    {
      base,
      highlight: mixColours(base, '#FFFFFF', 0.3),
      shade: mixColours(base, '#14304F', 0.15),
      outline: mixColours(base, '#14263C', 0.4),
    },
  ]),
);

/** A repeatable source of numbers in [0, 1): the Park–Miller generator, scrambled so that near seeds part at once. */
export function seededRandom(seed) {
  let state = (Math.imul(seed + 1, 2654435761) >>> 0) % 2147483646 || 1;
  return () => {
    state = (state * 48271) % 2147483647;
    return (state - 1) / 2147483646;
  };
}

export const integerBetween = (random, least, most) => least + Math.floor(random() * (most - least + 1));

export const oneOf = (random, items) => items[integerBetween(random, 0, items.length - 1)];

export function shuffled(random, items) {
  const left = [...items];
  return items.map(() => left.splice(integerBetween(random, 0, left.length - 1), 1)[0]);
}

export const randomId = (random) =>
  Array.from({ length: 10 }, () => integerBetween(random, 0, 35).toString(36)).join('');

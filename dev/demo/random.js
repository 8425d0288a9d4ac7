import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export function createRandom(seed) {
    const generator = mersenne(seed);
    const pickInteger = (min, max) => uniformInt(generator, min, max);
    const pickNumber = (min, max) => min + uniformFloat64(generator) * (max - min);
    return {
        pickInteger,
        pickNumber,
        pickBoolean: (probability) => pickNumber(0, 1) < probability,
        pickItem: (items) => items[pickInteger(0, items.length - 1)],
        shuffleItems: (items) =>
            items
                .map((item) => ({ item, sortKey: pickNumber(0, 1) }))
                .sort((first, second) => first.sortKey - second.sortKey)
                .map(({ item }) => item),
    };
}

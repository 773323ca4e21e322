import './nativeModules';
import { random } from '../../src/services/random';

const SAMPLE_COUNT = 1000;

describe('random', () => {
  beforeAll(() => {
    // Hermes has no global `crypto`.
    Object.defineProperty(global, 'crypto', { value: undefined });
  });

  it('creates a version 4 UUID', () => {
    expect(random.createUuid()).toMatch(
      /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
    );
  });

  it('creates a different UUID on each call', () => {
    const uuids = Array.from({ length: SAMPLE_COUNT }, random.createUuid);

    expect(new Set(uuids).size).toBe(SAMPLE_COUNT);
  });

  it('creates integer seeds across the range from 1 to 2^30', () => {
    const seeds = Array.from({ length: SAMPLE_COUNT }, random.createSeed);

    expect(seeds.every(Number.isInteger)).toBe(true);
    expect(Math.min(...seeds)).toBeGreaterThanOrEqual(1);
    expect(Math.max(...seeds)).toBeGreaterThan(2 ** 29);
    expect(Math.max(...seeds)).toBeLessThanOrEqual(2 ** 30);
  });
});

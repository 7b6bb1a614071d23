import type { Source } from '../../src/domain/health/samples';

export const WATCH: Source = { id: 'watch', familyId: 'apple', name: 'Apple Watch' };
export const SCALE: Source = { id: 'scale', familyId: 'scale', name: 'Smart scale' };

import * as fc from 'fast-check';

import { isReturnLink } from '../websiteBrowser';

test('only the return link itself counts as one, whatever follows it', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(isReturnLink(`app://handover?${text}`, 'app://handover')).toBe(true);
    expect(isReturnLink(`app://handoverX${text}`, 'app://handover')).toBe(false);
    expect(isReturnLink(text, 'app://handover')).toBe(false);
  });
  fc.assert(property, { seed: 11, numRuns: 1000 });
});

import * as fc from 'fast-check';

import { cropOfFrame, plateFrameIn } from '../geometry';

test('maps the frame and its margins onto a photo that is wider than the preview', () => {
  const frame = { left: 100, top: 400, width: 200, height: 40 };
  const crop = cropOfFrame(frame, { width: 400, height: 960 }, { width: 1080, height: 1920 });
  expect(crop).toEqual({ left: 308, top: 740, width: 464, height: 200 });
});

test('the crop is never empty, and never leaves the photo', () => {
  const size = (min, max) =>
    fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
  fc.assert(
    fc.property(size(300, 1000), size(480, 4000), (view, photo) => {
      const { left, top, width, height } = cropOfFrame(plateFrameIn(view), view, photo);
      expect(Math.min(width, height)).toBeGreaterThan(0);
      expect(
        Math.min(left, top, photo.width - left - width, photo.height - top - height),
      ).toBeGreaterThanOrEqual(0);
    }),
  );
});

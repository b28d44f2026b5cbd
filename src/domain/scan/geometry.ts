export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

const PLATE_ASPECT = 4.7;
const FRAME_SHARE_OF_WIDTH = 0.86;
/** Above the middle, to leave room for the hint and the buttons. */
const FRAME_CENTRE_FROM_TOP = 0.38;
/** Shares of the frame's size. The tall margin takes in a motorcycle's two rows. */
const CROP_MARGIN = { x: 0.08, y: 0.75 };

export function plateFrameIn(view: Size): Box {
  const width = view.width * FRAME_SHARE_OF_WIDTH;
  const height = width / PLATE_ASPECT;
  return {
    left: (view.width - width) / 2,
    top: view.height * FRAME_CENTRE_FROM_TOP - height / 2,
    width,
    height,
  };
}

/**
 * The part of a photo that lay in the frame, given that the preview fills the view about
 * its centre.
 */
export function cropOfFrame(frame: Box, view: Size, photo: Size): Box {
  const scale = Math.max(view.width / photo.width, view.height / photo.height);
  const toPhoto = (position: number, side: keyof Size) => {
    const pixel = Math.round(photo[side] / 2 + (position - view[side] / 2) / scale);
    return Math.min(Math.max(pixel, 0), photo[side]);
  };
  const left = toPhoto(frame.left - frame.width * CROP_MARGIN.x, 'width');
  const right = toPhoto(frame.left + frame.width * (1 + CROP_MARGIN.x), 'width');
  const top = toPhoto(frame.top - frame.height * CROP_MARGIN.y, 'height');
  const bottom = toPhoto(frame.top + frame.height * (1 + CROP_MARGIN.y), 'height');
  return { left, top, width: right - left, height: bottom - top };
}

/** Where each sample face is in the group photos that `@vladmandic/face-api` ships, in pixels. */
export const SAMPLE_FACES = {
  face1: { photo: 'sample6.jpg', x: 816, y: 515, side: 380 },
  face2: { photo: 'sample6.jpg', x: 1589, y: 417, side: 380 },
  face3: { photo: 'sample6.jpg', x: 344, y: 641, side: 380 },
  face4: { photo: 'sample3.jpg', x: 1178, y: 363, side: 380 },
  face5: { photo: 'sample3.jpg', x: 715, y: 475, side: 380 },
  face6: { photo: 'sample5.jpg', x: 861, y: 238, side: 300 },
  face7: { photo: 'sample3.jpg', x: 1597, y: 449, side: 380 },
  face8: { photo: 'sample5.jpg', x: 462, y: 1025, side: 400 },
};

export const SAMPLE_FACE_NAMES = Object.keys(SAMPLE_FACES);

/** A face that is turned away from the camera. It shows the `turned` hint. */
export const TURNED_FACE = { photo: 'sample2.jpg', x: 440, y: 310, side: 480 };

/** The demo plant enrols this many of the sample faces. The rest are strangers. */
export const ENROLLED_SAMPLE_COUNT = 6;

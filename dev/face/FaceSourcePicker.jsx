import { createPortal } from 'react-dom';
import { getSampleUrl } from './assetUrls.js';
import { ENROLLED_SAMPLE_COUNT, SAMPLE_FACE_NAMES } from './sampleFaces.js';

const THUMBNAIL_SIZE = 36;

const BAR_STYLE = {
  position: 'fixed',
  zIndex: 1000,
  top: 80,
  left: 8,
  maxWidth: 'calc(100vw - 32px)',
  display: 'flex',
  flexWrap: 'wrap',
  alignItems: 'center',
  gap: 4,
  padding: 8,
  borderRadius: 16,
  background: 'rgba(16, 20, 31, 0.88)',
  color: 'white',
  font: '13px system-ui',
};

const BUTTON_STYLE = {
  height: THUMBNAIL_SIZE,
  minWidth: THUMBNAIL_SIZE,
  border: 0,
  borderRadius: THUMBNAIL_SIZE,
  cursor: 'pointer',
  font: 'inherit',
};

/** Lets someone in the browser preview choose what the camera sees. It floats above the app. */
export function FaceSourcePicker({ onChooseFace, onChooseWebcam }) {
  const renderFaceButton = (faceName) => (
    <button
      key={faceName}
      aria-label={`Sample ${faceName}`}
      onClick={() => onChooseFace(faceName)}
      style={{ ...BUTTON_STYLE, background: `url("${getSampleUrl({ faceName })}") center / cover` }}
    />
  );

  return createPortal(
    <div style={BAR_STYLE}>
      <button onClick={onChooseWebcam} style={{ ...BUTTON_STYLE, paddingInline: 12 }}>
        Use my webcam
      </button>
      <span>&nbsp;Demo operators</span>
      {SAMPLE_FACE_NAMES.slice(0, ENROLLED_SAMPLE_COUNT).map(renderFaceButton)}
      <span>&nbsp;Strangers</span>
      {SAMPLE_FACE_NAMES.slice(ENROLLED_SAMPLE_COUNT).map(renderFaceButton)}
    </div>,
    document.body,
  );
}

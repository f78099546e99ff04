import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import { useState } from 'react';
import { createFaceEngine } from '../../services/face/createFaceEngine.js';
import { getSampleUrl, MODEL_ROUTE, WASM_ROUTE } from './assetUrls.js';
import { compileLiteRtModel } from './compileLiteRtModel.js';
import { createSampleCamera } from './createSampleCamera.jsx';
import { FaceSourcePicker } from './FaceSourcePicker.jsx';
import { WebcamPreview } from './WebcamPreview.jsx';

const PREVIEW_SIZE = 480;

function startLiteRt() {
  // Emscripten's settings. Its default sends progress messages to console.error, which Expo shows.
  globalThis.Module = { printErr: console.debug };
  return loadLiteRt(WASM_ROUTE);
}

async function loadBrowserModel(name) {
  await (getGlobalLiteRtPromise() ?? startLiteRt());
  return compileLiteRtModel(MODEL_ROUTE + name);
}

async function fetchSampleFrame(parameters) {
  const response = await fetch(getSampleUrl(parameters));
  if (!response.ok) throw new Error(`The sample frame request failed with ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}

/** A camera that shows the webcam or a sample face. `?face=face1` starts it on that sample. */
function createBrowserCamera() {
  const sampleCamera = createSampleCamera({
    loadFrame: fetchSampleFrame,
    getPreviewUri: (parameters) => getSampleUrl({ ...parameters, size: PREVIEW_SIZE }),
  });
  sampleCamera.showFace(new URLSearchParams(location.search).get('face'));
  // Screenshot scenes drive the camera through this global, and do not show the picker.
  globalThis.shiftmarkCamera = sampleCamera;
  const hasPicker = !navigator.webdriver;
  const preference = { usesWebcam: false };

  function FacePreview({ onError, ...previewProps }) {
    const [usesWebcam, setUsesWebcam] = useState(preference.usesWebcam);

    function chooseSource({ isWebcam, faceName = null }) {
      Object.assign(preference, { usesWebcam: isWebcam });
      setUsesWebcam(isWebcam);
      sampleCamera.showFace(faceName);
    }

    function handleError() {
      chooseSource({ isWebcam: false });
      onError();
    }

    const Preview = usesWebcam ? WebcamPreview : sampleCamera.FacePreview;
    return (
      <>
        <Preview {...previewProps} onError={usesWebcam ? handleError : onError} />
        {hasPicker && (
          <FaceSourcePicker
            onChooseFace={(faceName) => chooseSource({ isWebcam: false, faceName })}
            onChooseWebcam={() => chooseSource({ isWebcam: true })}
          />
        )}
      </>
    );
  }

  return { ...sampleCamera, FacePreview };
}

export function createBrowserFaceServices() {
  return { camera: createBrowserCamera(), faceEngine: createFaceEngine(loadBrowserModel) };
}

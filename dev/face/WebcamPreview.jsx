import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { FRAME_QUALITY, FRAME_SIZE, getCenterSquare } from '../../services/face/frameFormat.js';

const VIDEO_STYLE = { width: '100%', height: '100%', objectFit: 'cover', transform: 'scaleX(-1)' };

async function captureVideoFrame(video) {
  const square = getCenterSquare({ width: video.videoWidth, height: video.videoHeight });
  const canvas = new OffscreenCanvas(FRAME_SIZE, FRAME_SIZE);
  const source = [square.originX, square.originY, square.width, square.height];
  canvas.getContext('2d').drawImage(video, ...source, 0, 0, FRAME_SIZE, FRAME_SIZE);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: FRAME_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

/** The browser's webcam, with the props of the camera service's FacePreview. */
export function WebcamPreview({ onReady, onError, style }) {
  const videoRef = useRef(null);
  const reportError = useEffectEvent(() => onError());

  useEffect(() => {
    const video = videoRef.current;
    const streamPromise = navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user' } });
    streamPromise.then(
      (stream) => (video.srcObject = stream),
      () => reportError(),
    );
    return () => {
      streamPromise.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        () => {},
      );
    };
  }, []);

  const handlePlaying = () => onReady({ captureFrame: () => captureVideoFrame(videoRef.current) });
  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        onPlaying={handlePlaying}
        style={VIDEO_STYLE}
      />
    </View>
  );
}

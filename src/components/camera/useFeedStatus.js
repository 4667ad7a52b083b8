import { useCallback, useContext, useEffect, useRef, useState } from 'react';
import { AppContext } from '../../hooks/useApp.js';
import { FROZEN_AFTER_MS } from './cameraPage.js';

/**
 * Follows what the camera page posts. `status` is `connecting`, `frame`, `snapshot` or `lost`.
 * Silence counts as lost too, so a page that hangs cannot leave its last picture looking live.
 */
export function useFeedStatus() {
  const { now } = useContext(AppContext);
  const [status, setStatus] = useState('connecting');
  const [pictureAt, setPictureAt] = useState(null);
  const silence = useRef(null);

  const awaitPicture = useCallback(() => {
    clearTimeout(silence.current);
    silence.current = setTimeout(() => setStatus('lost'), FROZEN_AFTER_MS);
  }, []);

  useEffect(() => {
    awaitPicture();
    return () => clearTimeout(silence.current);
  }, [awaitPicture]);

  const onMessage = useCallback(
    (word) => {
      if (word === 'lost') setStatus(word);
      if (word !== 'frame' && word !== 'snapshot') return;
      setStatus(word);
      // In whole seconds, so that a stream does not cause a render for each frame.
      setPictureAt(Math.floor(now() / 1000) * 1000);
      awaitPicture();
    },
    [awaitPicture, now],
  );

  return { status, pictureAt, onMessage };
}

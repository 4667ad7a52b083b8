import { useEffect, useRef } from 'react';

const FILL = { width: '100%', height: '100%', border: 0, colorScheme: 'light' };

/** Shows the camera page with no cookies and no reach into the app, and passes on what it posts. */
export default function CameraFrame({ html, title, onMessage }) {
  const frame = useRef(null);

  useEffect(() => {
    const listener = ({ source, data }) => {
      if (source === frame.current?.contentWindow) onMessage(data);
    };
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title={title}
      sandbox="allow-scripts"
      // eslint-disable-next-line react/no-unknown-property -- newer than the rule's list
      credentialless=""
      allow="autoplay"
      srcDoc={html}
      tabIndex={-1}
      style={FILL}
    />
  );
}

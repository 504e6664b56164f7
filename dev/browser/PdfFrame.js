import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../src/theme/index.js';
import { fetchBlob } from './fileDownloads.js';

const FRAME_STYLE = { flex: 1, border: 0 };

export function PdfFrame({ url, headers, onLoad, onError, style }) {
  const [objectUrl, setObjectUrl] = useState(null);

  // An iframe cannot send headers, so the document is fetched first.
  const loadDocument = useEffectEvent((documentUrl) => {
    fetchBlob({ url: documentUrl, headers }).then((blob) => {
      setObjectUrl(URL.createObjectURL(blob));
      onLoad?.();
    }, onError);
  });
  useEffect(() => {
    loadDocument(url);
  }, [url]);

  return (
    <View style={[styles.viewer, style]}>
      {objectUrl && (
        <iframe title="PDF" src={`${objectUrl}#toolbar=0&view=FitH`} style={FRAME_STYLE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: colors.surface } });

import type { ReactElement } from 'react';
import { Image, View, type ImageProps } from 'react-native';
import { useLocalFile } from '../../hooks/useLocalFile';

interface LocalImageProps extends Pick<ImageProps, 'style' | 'resizeMode'> {
  path: string;
  /** Omit it for an image that the text beside it describes. */
  label?: string;
}

/** A thumbnail of a photo in the phone's private directory. */
export function LocalImage({ path, label, style, resizeMode }: LocalImageProps): ReactElement {
  const { location } = useLocalFile({ path, mime: 'image/jpeg' });
  if (!location) {
    return <View style={style} />;
  }
  return (
    <Image
      source={{ uri: location.uri }}
      accessible={label !== undefined}
      aria-label={label}
      resizeMode={resizeMode}
      style={style}
    />
  );
}

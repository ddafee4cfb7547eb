import type { Photo as PhotoUrls } from '@aprumo/domain/api/fields';
import { Image } from 'expo-image';
import {
  createContext,
  use,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii } from '../theme/tokens';
import type { IconName } from './icon';
import { PhotoFallback } from './photo-fallback';

/** The API's origin, on which photos' paths lie. */
export const PhotoOriginContext = createContext('');

interface PhotoProps {
  photo: PhotoUrls | null | undefined;
  /** A file on the phone, shown instead of `photo`. */
  localUri?: string;
  /** The side of a square; otherwise `style` gives the shape. */
  size?: number;
  large?: boolean;
  radius?: keyof typeof radii | 'none';
  fit?: 'cover' | 'contain';
  /** Without one the photo is decoration. */
  label?: string;
  /** Picks the drawing's colours, so that a shop always has the same. */
  seed?: string;
  icon?: IconName;
  /** Shown instead of the drawing when there is no photo. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  photo,
  localUri,
  size,
  large,
  radius = 'md',
  fit = 'cover',
  label = '',
  seed,
  icon,
  fallback,
  style,
}: PhotoProps): ReactElement {
  const origin = use(PhotoOriginContext);
  const [brokenUri, setBrokenUri] = useState<string>();
  const path = large ? photo?.largeUrl : photo?.smallUrl;
  const uri = localUri ?? (path && origin + path);
  return (
    <View
      aria-hidden={label === ''}
      style={[
        styles.frame,
        fit === 'cover' && styles.filled,
        size !== undefined && { width: size, height: size },
        radius !== 'none' && { borderRadius: radii[radius] },
        style,
      ]}
    >
      {uri && uri !== brokenUri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit={fit}
          onError={() => setBrokenUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (fallback ?? (
          <PhotoFallback
            seed={seed}
            icon={icon}
            iconSize={size && size * 0.36}
          />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  filled: { backgroundColor: colors.fill },
});

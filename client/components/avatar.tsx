import type { Photo as PhotoUrls } from '@aprumo/domain/api/fields';
import { initials } from '@aprumo/domain/format/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette, type Tone } from '../theme/accent';
import { radii } from '../theme/tokens';
import { Photo } from './photo';
import { Text } from './text';

interface AvatarProps {
  name: string;
  photo?: PhotoUrls | null;
  size?: number;
  tone?: Tone;
}

export function Avatar({
  name,
  photo,
  size = 44,
  tone = 'accent',
}: AvatarProps): ReactElement {
  const { tint, border } = usePalette(tone);
  return (
    <Photo
      photo={photo}
      size={size}
      radius="pill"
      fallback={
        <View
          style={[styles.disc, { backgroundColor: tint, borderColor: border }]}
        >
          <Text
            weight="semibold"
            color={tone}
            allowFontScaling={false}
            style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
          >
            {initials(name)}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});

import { useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { IconButton, useLanguage } from '../ui';

const ENLARGEMENT = 3;

// A picture that fits its frame, or is enlarged and scrolls, since a whole page is too small to read on a phone.
const PhotoPreview = ({ uri, title }) => {
  const { t } = useLanguage();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [isEnlarged, setEnlarged] = useState(false);
  const scale = isEnlarged ? ENLARGEMENT : 1;
  const size = { width: Math.floor(frame.width) * scale, height: Math.floor(frame.height) * scale };

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView scrollEnabled={isEnlarged} style={StyleSheet.absoluteFill}>
        <ScrollView horizontal scrollEnabled={isEnlarged}>
          <Image aria-label={title} source={{ uri }} resizeMode="contain" style={size} />
        </ScrollView>
      </ScrollView>
      <View style={styles.control}>
        <IconButton
          icon={isEnlarged ? 'contract-outline' : 'expand-outline'}
          label={t(isEnlarged ? 'files.fit' : 'files.enlarge')}
          onPress={() => setEnlarged(!isEnlarged)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.idle },
  control: {
    position: 'absolute',
    top: space.sm,
    end: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
});

export default PhotoPreview;

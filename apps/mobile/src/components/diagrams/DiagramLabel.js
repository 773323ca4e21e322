import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { coursePalette } from '../../design-system/coursePalette';
import {
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  LABEL_HEIGHT,
  LABEL_WIDTH,
} from '../../domain/relief/dimensions';
import { pointType } from './propTypes';

const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' };

function formatPercentage(length, totalLength) {
  return `${(100 * length) / totalLength}%`;
}

/** Shows `text` in a pill that wraps inside the box reserved around `center`. */
export default function DiagramLabel({ text, kind, center, alignment }) {
  const placement = {
    left: formatPercentage(center.x - LABEL_WIDTH / 2, DIAGRAM_WIDTH),
    top: formatPercentage(center.y - LABEL_HEIGHT / 2, DIAGRAM_HEIGHT),
    alignItems: FLEX_ALIGNMENTS[alignment],
  };
  const isSetting = kind === 'setting';
  return (
    <View style={[styles.box, placement]} aria-hidden>
      <View style={[styles.pill, isSetting && styles.settingPill]}>
        <Text
          style={[styles.text, isSetting && styles.settingText]}
          allowFontScaling={false}
          numberOfLines={2}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

DiagramLabel.propTypes = {
  text: PropTypes.string.isRequired,
  kind: PropTypes.oneOf(['ruling', 'setting']).isRequired,
  center: pointType.isRequired,
  alignment: PropTypes.oneOf(Object.keys(FLEX_ALIGNMENTS)).isRequired,
};

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    width: formatPercentage(LABEL_WIDTH, DIAGRAM_WIDTH),
    height: formatPercentage(LABEL_HEIGHT, DIAGRAM_HEIGHT),
    justifyContent: 'center',
  },
  pill: {
    maxWidth: '100%',
    minHeight: 22,
    justifyContent: 'center',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 11,
    backgroundColor: coursePalette.ink,
  },
  settingPill: { backgroundColor: coursePalette.white },
  text: {
    fontFamily: 'Figtree-Bold',
    fontSize: 12,
    lineHeight: 14,
    textAlign: 'center',
    color: coursePalette.white,
  },
  settingText: { color: coursePalette.ink },
});

import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { coursePalette } from '../../design-system/coursePalette';
import { getDiagramLayout } from '../../domain/relief/diagramLayouts';
import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH } from '../../domain/relief/dimensions';
import CourseLayer from './CourseLayer';
import DiagramLabel from './DiagramLabel';
import ReliefArea from './ReliefArea';
import RulingLayer from './RulingLayer';

/** The top view of the ruling `id`, one of `DIAGRAM_IDS`, at the full width of its parent. */
function Diagram({ id, handedness = 'right' }) {
  const { t } = useTranslation('diagrams');
  const layout = getDiagramLayout(id, handedness);
  return (
    <View style={styles.container} accessible role="img" aria-label={t(`descriptions.${id}`)}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}`}>
        <G strokeLinecap="round" strokeLinejoin="round">
          <CourseLayer course={layout.course}>
            {layout.reliefArea.length > 0 && (
              <ReliefArea polygons={layout.reliefArea} hatchLines={layout.hatchLines} />
            )}
          </CourseLayer>
          <RulingLayer lines={layout.lines} golfer={layout.golfer} markers={layout.markers} />
        </G>
      </Svg>
      {layout.labels.map(({ key, kind, center, alignment }) => (
        <DiagramLabel
          key={key}
          text={t(`labels.${key}`)}
          kind={kind}
          center={center}
          alignment={alignment}
        />
      ))}
    </View>
  );
}

Diagram.propTypes = {
  id: PropTypes.string.isRequired,
  handedness: PropTypes.oneOf(['right', 'left']),
};

const styles = StyleSheet.create({
  container: {
    width: '100%',
    aspectRatio: DIAGRAM_WIDTH / DIAGRAM_HEIGHT,
    overflow: 'hidden',
    backgroundColor: coursePalette.rough,
  },
});

export default memo(Diagram);

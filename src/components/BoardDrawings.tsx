import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors } from '../constants/theme';

const SIDE_VIEW_HEIGHT = 96;
const TRUCK_POSITIONS = [82, 244];
const BOLT_HOLE_POSITIONS = [262, 338, 862, 938];
const PLACEHOLDER_STROKE = { fill: 'none', stroke: colors.track, opacity: 0.55, strokeLinecap: 'round' } as const;
const DECK_PROFILE = 'M10 6 L44 19 Q52 22 62 22 H264 Q274 22 282 19 L316 5';

/** The underside of a deck that is not chosen yet, on the canvas of the underside layers. */
export function DeckOutline() {
  return (
    <Svg viewBox="0 0 1200 384" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Rect
        x={24}
        y={44}
        width={1152}
        height={296}
        rx={148}
        strokeWidth={5}
        strokeDasharray="14 18"
        {...PLACEHOLDER_STROKE}
      />
      {BOLT_HOLE_POSITIONS.flatMap((x) =>
        [162, 222].map((y) => <Circle key={`${x}:${y}`} cx={x} cy={y} r={7} fill={colors.track} opacity={0.55} />),
      )}
    </Svg>
  );
}

interface BoardSideViewProps {
  isCollapsed: boolean;
  hasDeck: boolean;
  hasTrucks: boolean;
  hasWheels: boolean;
  hasRisers: boolean;
  wheelDiameterMm?: number;
}

/** A schematic of the board's height: the wheels are to scale, and a part that is not chosen is dashed. */
export function BoardSideView(props: BoardSideViewProps) {
  const { isCollapsed, hasDeck, hasTrucks, hasWheels, hasRisers, wheelDiameterMm = 54 } = props;
  const collapseStyle = useAnimatedStyle(() => ({ height: withTiming(isCollapsed ? 0 : SIDE_VIEW_HEIGHT) }));
  const wheelRadius = Math.min(wheelDiameterMm, 70) * 0.23;
  const riserHeight = hasRisers ? 3 : 0;
  const axleY = 48 + riserHeight;

  return (
    <Animated.View style={[styles.sideView, collapseStyle]}>
      <Svg viewBox={`0 -14 326 ${SIDE_VIEW_HEIGHT}`} width="100%" height={SIDE_VIEW_HEIGHT}>
        {hasWheels && (
          <Ellipse cx={163} cy={axleY + wheelRadius} rx={128} ry={3.5} fill={colors.track} opacity={0.22} />
        )}
        {hasDeck ? (
          <G fill="none" strokeLinecap="round">
            <Path d={DECK_PROFILE} stroke={colors.pointsCardStart} strokeWidth={4.5} />
            <Path d={DECK_PROFILE} stroke={colors.accentCoral} strokeWidth={0.8} />
            <Path d={DECK_PROFILE} stroke={colors.surfaceRaised} strokeWidth={1.4} transform="translate(0 -2.4)" />
          </G>
        ) : (
          <Path d={DECK_PROFILE} strokeWidth={1.4} strokeDasharray="4 5" {...PLACEHOLDER_STROKE} />
        )}
        {TRUCK_POSITIONS.map((x, index) => (
          <G key={x} transform={`translate(${x} 24) scale(${index === 0 ? 1 : -1} 1)`}>
            {hasRisers && <Rect x={-14} width={28} height={riserHeight} rx={1} fill={colors.surfaceRaised} />}
            {hasTrucks && <TruckProfile top={riserHeight} />}
            {hasWheels ? (
              <WheelProfile centerY={axleY - 24} radius={wheelRadius} />
            ) : (
              <Circle
                cy={axleY - 24}
                r={wheelRadius}
                strokeWidth={1.4}
                strokeDasharray="3 4.8"
                {...PLACEHOLDER_STROKE}
              />
            )}
          </G>
        ))}
      </Svg>
    </Animated.View>
  );
}

function TruckProfile({ top }: { top: number }) {
  return (
    <G transform={`translate(0 ${top})`} stroke={colors.borderStrong} strokeWidth={0.6} strokeLinejoin="round">
      <Rect x={2} y={4} width={8} height={11} rx={2.5} fill={colors.accentCoral} transform="rotate(-14 6 9)" />
      <Path d="M-13 0 H13 V2.5 L7 6 H-9 L-13 2.5 Z" fill={colors.textPrimary} />
      <Path d="M-10 5 H-5 L8 11 L4 25 H-4 Z" fill={colors.textSecondary} />
      <Circle cy={24} r={4} fill={colors.textPrimary} />
    </G>
  );
}

function WheelProfile({ centerY, radius }: { centerY: number; radius: number }) {
  return (
    <G transform={`translate(0 ${centerY})`}>
      <Circle r={radius} fill={colors.textPrimary} stroke={colors.borderStrong} strokeWidth={0.5} />
      <Circle r={radius * 0.66} fill="none" stroke={colors.textSecondary} strokeWidth={1.2} />
      <Circle r={4} fill={colors.textSecondary} />
      <Circle r={1.8} fill={colors.track} />
    </G>
  );
}

const styles = StyleSheet.create({
  sideView: { overflow: 'hidden' },
});

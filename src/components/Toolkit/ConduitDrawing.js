import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Rect} from 'react-native-svg';
import useColors from '~hooks/useColors';
import {drawingColors} from '~theme/drawingColors';

const INSULATION_COLORS = ['brown', 'blue', 'green'];

const SingleCore = ({radius, cable, index}) => {
  const color = INSULATION_COLORS[index % INSULATION_COLORS.length];
  const copperRadius = Math.sqrt(cable.sizeMm2 / Math.PI);
  const stripeRadius = (radius + copperRadius) / 2;
  return (
    <>
      <Circle r={radius} fill={drawingColors[color]} />
      {color === 'green' && (
        <Circle
          r={stripeRadius}
          fill="none"
          stroke={drawingColors.yellow}
          strokeWidth={radius - copperRadius}
          strokeDasharray={[stripeRadius, stripeRadius * (Math.PI - 1)]}
        />
      )}
      <Circle r={copperRadius} fill={drawingColors.copper} />
    </>
  );
};

/** A flat cable, inside the circle that the fill counts for it. */
const FlatCable = ({radius}) => (
  <>
    <Circle r={radius} fill={drawingColors.sheath} opacity={0.3} />
    <Rect
      x={-radius}
      y={-radius / 2}
      width={radius * 2}
      height={radius}
      rx={radius / 2}
      fill={drawingColors.sheath}
    />
    <Circle cx={-radius / 2} r={radius / 3} fill={drawingColors.brown} />
    <Circle cx={radius / 2} r={radius / 3} fill={drawingColors.blue} />
    {[-radius / 2, 0, radius / 2].map(x => (
      <Circle key={x} cx={x} r={radius / 7} fill={drawingColors.copper} />
    ))}
  </>
);

/** A cross-section to scale. `circles` come from `layOutCables`, in mm. */
const ConduitDrawing = ({diameterMm, boreMm, circles, size}) => {
  const colors = useColors();
  const radius = diameterMm / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={`Cross-section of ${diameterMm} mm conduit, to scale`}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-radius} ${-radius} ${diameterMm} ${diameterMm}`}>
        <Circle r={radius} fill={colors.textSecondary} />
        <Circle r={boreMm / 2} fill={colors.surfaceMuted} />
        {circles.map(({x, y, ...circle}, index) => (
          <G
            key={index}
            transform={`translate(${x.toFixed(3)} ${y.toFixed(3)})`}>
            {circle.cable.kind === 'twin_and_earth' ? (
              <FlatCable {...circle} />
            ) : (
              <SingleCore {...circle} index={index} />
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
};

export default memo(ConduitDrawing);

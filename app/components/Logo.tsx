import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import { Gradient } from './Gradient';

/** Half a sun on the horizon, for the half day before a holiday. Same paths as `assets/logo.svg`. */
export function LogoMark({ size }: { size: number }) {
  const color = useTheme().colors['on-brand'];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d="M26 59a24 24 0 0 1 48 0z" fill={color} />
      <Path
        d="M50 15v9M22 26.5l6 6.5M78 26.5l-6 6.5M7 52l9 1.5M93 52l-9 1.5M14 70h72M32 84h36"
        stroke={color}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function Logo({ size }: { size: number }) {
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <Gradient from="brand" to="brand-end" direction="diagonal" />
      <View>
        <LogoMark size={size * 0.62} />
      </View>
    </View>
  );
}

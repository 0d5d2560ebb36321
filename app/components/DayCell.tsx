import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import type { DayCategory } from '../domain/optimizer/dayCategory';
import { Text, type TextColor, type TextProps } from './Text';

export type DayAppearance = DayCategory | 'returnDay';

interface AppearanceStyle {
  cellClass: string;
  textColor: TextColor;
  markerClass?: string;
}

/** Each appearance differs from the others in fill, border or marker, and not only in hue. */
const STYLES: Record<DayAppearance, AppearanceStyle> = {
  leave: { cellClass: 'bg-brand', textColor: 'on-brand' },
  halfLeave: {
    cellClass: 'bg-brand',
    textColor: 'on-brand',
    markerClass: 'bottom-0 left-0 right-0 h-[5px] bg-amber',
  },
  holiday: {
    cellClass: 'bg-red-tint',
    textColor: 'red-strong',
    markerClass: 'bottom-[3px] h-1 w-1 rounded-full bg-red',
  },
  companyDayOff: {
    cellClass: 'bg-green-tint',
    textColor: 'green-strong',
    markerClass: 'bottom-1 h-0.5 w-2 rounded-full bg-green',
  },
  rest: { cellClass: 'bg-gray-tint', textColor: 'gray-strong' },
  booked: { cellClass: 'border border-primary bg-blue-tint', textColor: 'blue-strong' },
  returnDay: { cellClass: 'border border-dashed border-gray', textColor: 'foreground' },
  work: { cellClass: '', textColor: 'muted' },
};

interface DayCellProps extends PropsWithChildren<ViewProps> {
  appearance: DayAppearance;
}

/** The background of one date. `className` gives its size and corner radius. */
export function DayCell({ appearance, className = '', children, ...viewProps }: DayCellProps) {
  const { cellClass, markerClass } = STYLES[appearance];
  return (
    <View
      className={`items-center justify-center overflow-hidden ${cellClass} ${className}`}
      {...viewProps}
    >
      {markerClass !== undefined && <View className={`absolute ${markerClass}`} />}
      {children}
    </View>
  );
}

/** Text inside a `DayCell`. A cell has a fixed width, so the font scale is limited. */
export function DayCellText({ appearance, ...props }: TextProps & { appearance: DayAppearance }) {
  return (
    <Text
      color={STYLES[appearance].textColor}
      maxFontSizeMultiplier={1.2}
      numberOfLines={1}
      {...props}
    />
  );
}

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="footnote" weight="semibold" color="muted" className="px-1 pt-1">
      {children}
    </Text>
  );
}

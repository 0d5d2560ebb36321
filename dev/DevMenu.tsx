import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import type { DevControl } from './devControl';

interface DevMenuProps {
  controls: DevControl[];
  /** The options that are already applied, by control name. */
  initialOptions?: Record<string, string>;
}

/** A tab at the screen's edge that opens the switches of the stand-ins. It lies outside the app. */
export function DevMenu({ controls, initialOptions = {} }: DevMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [selectedOptions, setSelectedOptions] = useState(initialOptions);

  function selectOption(control: DevControl, option: string) {
    control.apply(option);
    setSelectedOptions({ ...selectedOptions, [control.name]: option });
  }

  return (
    <>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          {controls.map((control) => (
            <View key={control.name} style={styles.control}>
              <Text style={styles.controlName}>{control.name}</Text>
              {control.options.map((option) => (
                <Pressable
                  key={option}
                  role="button"
                  aria-label={`${control.name}: ${option}`}
                  onPress={() => selectOption(control, option)}
                  style={[
                    styles.option,
                    option === (selectedOptions[control.name] ?? control.options[0]) &&
                      styles.selectedOption,
                  ]}
                >
                  <Text style={styles.text}>{option}</Text>
                </Pressable>
              ))}
            </View>
          ))}
        </ScrollView>
      )}
      <Pressable
        role="button"
        aria-label="Development menu"
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <Text style={styles.text}>{isOpen ? '›' : '‹'}</Text>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    position: 'absolute',
    right: 0,
    top: '45%',
    paddingHorizontal: 5,
    paddingVertical: 14,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#374151',
  },
  panel: {
    position: 'absolute',
    top: 80,
    bottom: 80,
    left: 24,
    right: 24,
    borderRadius: 12,
    backgroundColor: '#111827',
  },
  panelContent: { gap: 14, padding: 14 },
  control: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  controlName: { width: '100%', color: '#9CA3AF' },
  option: { borderRadius: 8, padding: 10, backgroundColor: '#374151' },
  selectedOption: { backgroundColor: '#2563EB' },
  text: { color: '#FFFFFF' },
});

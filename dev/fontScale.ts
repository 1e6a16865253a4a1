import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type RenderFunction = (props: TextProps, ref: unknown) => ReactNode;

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * react-native-web fixes `fontScale` at 1. This applies `localStorage.fontScale` as a phone applies
 * its system setting: to the window dimensions, and to each text up to its `maxFontSizeMultiplier`.
 */
export function emulateFontScale(): void {
  const fontScale = Number(localStorage.getItem('fontScale'));
  if (!fontScale) return;

  const setWindowFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  for (const component of [Text, TextInput]) {
    // Both are `forwardRef` objects in react-native-web.
    const render: RenderFunction = Reflect.get(component, 'render');
    const renderScaled: RenderFunction = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
    Reflect.set(component, 'render', renderScaled);
  }
}

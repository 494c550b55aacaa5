// A figure over its name, on a hero card. Screen readers take the two as one.

import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';

interface HeroFigureProps {
  name: string;
  value: string;
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function HeroFigure({
  name,
  value,
  large = false,
  style,
}: HeroFigureProps) {
  return (
    <View accessible aria-label={`${name}, ${value}`} style={style}>
      <AppText variant={large ? 'display' : 'strong'} color="onHero">
        {value}
      </AppText>
      <AppText variant="note" color="onHeroMuted">
        {name}
      </AppText>
    </View>
  );
}

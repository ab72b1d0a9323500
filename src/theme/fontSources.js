import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

export const fontSources = {
  Fredoka_600SemiBold,
  Nunito_600SemiBold,
  Nunito_800ExtraBold,
};

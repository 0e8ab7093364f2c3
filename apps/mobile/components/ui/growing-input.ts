import type { TextInputProps } from 'react-native';

/** What makes a multi-line input start at one line and grow with its text. On phones it does so by itself. */
export const GROWING_INPUT: TextInputProps = { multiline: true };

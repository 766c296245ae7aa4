import { Fragment } from 'react';
import { KeyboardAvoidingView } from 'react-native';

export const KeyboardRoot = Fragment;
export const KeyboardSafeView = KeyboardAvoidingView;

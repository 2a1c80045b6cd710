import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import { createElement } from 'react';
import { restoreSession } from '@/lib/session';

// With the sign-in and the stored answers at hand, the first render is the whole first screen.
void restoreSession().then(() => registerRootComponent(() => createElement(ExpoRoot, { context: ctx })));

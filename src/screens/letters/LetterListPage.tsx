import type { ComponentType, ReactNode } from 'react';

export const LetterListPage: ComponentType<{ title: string; tabs: ReactNode }> = () => null;

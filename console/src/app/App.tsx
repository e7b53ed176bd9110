import { MantineProvider } from '@mantine/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { RouterProvider } from '@tanstack/react-router';
import { LucideProvider } from 'lucide-react';
import mark from '../../../assets/mark.svg';
import { queryClient } from '../api';
import { resolveVariables } from '../theme/colors';
import { theme } from '../theme/theme';
import { LanguageProvider } from './LanguageProvider';
import { router } from './router';
import { Toasts } from './Toasts';

export function App(): React.JSX.Element {
  return (
    <QueryClientProvider client={queryClient}>
      <link rel="icon" href={mark} />
      <MantineProvider
        theme={theme}
        cssVariablesResolver={resolveVariables}
        defaultColorScheme="auto"
      >
        <LucideProvider size={16}>
          <LanguageProvider>
            <RouterProvider router={router} />
            <Toasts />
          </LanguageProvider>
        </LucideProvider>
      </MantineProvider>
    </QueryClientProvider>
  );
}

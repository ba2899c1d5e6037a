import '@/i18n'
import { QueryClientProvider } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { createQueryClient } from '@/api/createQueryClient'
import { OverlayHost } from '@/components/Overlay'
import { getAppRuntime } from '@/features/startup/AppRuntime'
import { FeaturesContext } from '@/features/useFeatures'
import { RootNavigator } from '@/navigation/RootNavigator'
import RecoveryScreen from '@/screens/startup/RecoveryScreen'
import { StartupGuard } from '@/screens/startup/StartupGuard'
import type { Services } from '@/services/Services'
import { ThemeProvider } from '@/theme/ThemeProvider'

type AppProps = { services: Services }

export default function App({ services }: AppProps): ReactNode {
  const runtime = getAppRuntime(services)
  const [queryClient] = useState(createQueryClient)

  return (
    <GestureHandlerRootView>
      <FeaturesContext value={runtime.features}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <ErrorBoundary
              fallbackRender={({ resetErrorBoundary }) => (
                <RecoveryScreen cause="render" onRetry={resetErrorBoundary} />
              )}
            >
              <StartupGuard runtime={runtime}>
                <OverlayHost>
                  <RootNavigator />
                </OverlayHost>
              </StartupGuard>
            </ErrorBoundary>
          </ThemeProvider>
        </QueryClientProvider>
      </FeaturesContext>
    </GestureHandlerRootView>
  )
}

import i18next from 'i18next'
import { resources } from './resources'

void i18next.init({
  lng: 'en',
  resources,
  initAsync: false,
  interpolation: { escapeValue: false },
})

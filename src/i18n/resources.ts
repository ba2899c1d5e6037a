import articles from './locales/en/articles.json'
import common from './locales/en/common.json'
import dropbox from './locales/en/dropbox.json'
import importTexts from './locales/en/import.json'
import listening from './locales/en/listening.json'
import localeNames from './locales/en/localeNames.json'
import settings from './locales/en/settings.json'
import subscription from './locales/en/subscription.json'

export const resources = {
  en: {
    translation: {
      ...articles,
      ...common,
      ...dropbox,
      ...importTexts,
      ...listening,
      ...localeNames,
      ...settings,
      ...subscription,
    },
  },
}

// Hermes has no Intl.PluralRules, which the six Arabic plural forms need.
import 'intl-pluralrules'

import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { AppRoot } from './src/AppRoot'
import { createPhoneServices } from './src/services/phone/createPhoneServices'

const services = createPhoneServices()

registerRootComponent(() => createElement(AppRoot, { services }))

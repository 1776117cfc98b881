import { useEffect, useState } from 'react'

/**
 * Returns `initialValue` until the next frame, and then follows `value` one frame late, so that
 * costly work does not delay the response to a tap. A running timer would starve `useDeferredValue`.
 */
export function useAfterPaint<Value>(value: Value, initialValue: Value): Value {
  const [shownValue, setShownValue] = useState(initialValue)
  useEffect(() => {
    if (value === shownValue) return undefined
    const frame = requestAnimationFrame(() => setShownValue(value))
    return () => cancelAnimationFrame(frame)
  }, [value, shownValue])
  return shownValue
}

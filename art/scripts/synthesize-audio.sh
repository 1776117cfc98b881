#!/usr/bin/env bash
# Synthesizes the sound effects and the calm loops into mobile/assets/audio. Needs sox and ffmpeg.
set -euo pipefail

output_directory="$(cd "$(dirname "$0")/../.." && pwd)/mobile/assets/audio"
work_directory="$(mktemp -d)"
trap 'rm -r "$work_directory"' EXIT
mkdir -p "$output_directory"
cd "$work_directory"

# -R seeds the noise generator, so that every run gives the same samples.
synthesize() { sox -R -n -r 32000 -c 1 -b 24 "$@"; }

# mix_notes <output.wav> <decay seconds> <note@start seconds>...
# Each note is a sine with two quiet overtones and an exponential decay.
mix_notes() {
  local output_file=$1 decay=$2 note_files=() entry
  shift 2
  for entry in "$@"; do
    local note=${entry%@*} start=${entry#*@}
    local pitch_class=${note%?} octave=${note: -1}
    synthesize "note-$entry.wav" \
      synth "$decay" sine "$note" sine "$pitch_class$((octave + 1))" sine "$pitch_class$((octave + 2))" \
      remix 1v0.6,2v0.14,3v0.03 fade t 0.006 fade l 0 "$decay" "$decay" pad "$start"
    note_files+=("note-$entry.wav")
  done
  synthesize silence.wav trim 0 0.01
  sox -R -m silence.wav "${note_files[@]}" "$output_file"
}

# encode_audio <name> <peak dBFS> <bit rate>
encode_audio() {
  sox -R "$1.wav" normalized.wav gain -n "$2"
  ffmpeg -loglevel error -y -i normalized.wav -c:a aac -b:a "$3" -map_metadata -1 \
    -fflags +bitexact -movflags +faststart "$output_directory/$1.m4a"
}

mix_notes tap.wav 0.16 A5@0 && encode_audio tap -16 48k
mix_notes correct.wav 0.9 E5@0 G5@0.07 C6@0.14 && encode_audio correct -7 48k
mix_notes incorrect.wav 0.8 G4@0 E4@0.14 && encode_audio incorrect -13 48k
mix_notes level-up.wav 1 C5@0 E5@0.07 G5@0.14 C6@0.21 E6@0.28 && encode_audio level-up -7 48k
mix_notes finish.wav 1.8 G4@0 C5@0.13 E5@0.26 G5@0.39 E5@0.6 C5@0.74 G5@0.74 C6@0.74 &&
  encode_audio finish -6 48k
mix_notes badge.wav 1.6 G5@0 A5@0.06 C6@0.12 D6@0.18 E6@0.24 G6@0.3 C5@0.45 E6@0.45 C6@0.45 &&
  encode_audio badge -7 48k

# An AAC encoder pads its output, so a loop that is loud at its ends clicks when it repeats. Each
# loop is therefore a whole number of swells, and both of its ends lie in a silent trough.
synthesize surf.wav synth 24 brownnoise lowpass 800 synth 24 sine amod 0.125 4 75
synthesize foam.wav synth 24 pinknoise highpass 1200 lowpass 4000 \
  synth 24 sine amod 0.125 0 66 synth 24 sine amod 0.125 0 66 vol 0.35
sox -R -m surf.wav foam.wav calm-waves.wav fade h 0.8 24 0.8
encode_audio calm-waves -12 32k

synthesize gust-low.wav synth 24 pinknoise bandpass 380 1.6q synth 24 sine amod 0.083333 0 75
synthesize gust-high.wav synth 24 pinknoise bandpass 820 5q \
  synth 24 sine amod 0.041667 0 75 synth 24 sine amod 0.166667 40 30
sox -R -m gust-low.wav gust-high.wav calm-wind.wav fade h 0.8 24 0.8
encode_audio calm-wind -9 32k

mix_notes melody.wav 9 C4@0.05 G4@0.05 E5@1.5 D5@3 G4@4.5 A3@6 E4@6 C5@7.5 A4@9 G4@10.5 \
  F3@12 C4@12 A4@13.5 C5@15 D5@16.5 G3@18 D4@18 G4@19.5 E5@21
sox -R melody.wav calm-chimes.wav reverb 70 fade h 0 24 1
encode_audio calm-chimes -12 32k

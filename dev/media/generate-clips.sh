#!/usr/bin/env bash
# Regenerates clips/ with ffmpeg. Usage: generate-clips.sh [FUNCTION...]; the default is all.
#
# Every loop lasts a multiple of 0.96 s, which is a whole number of GOPs and of MP2, AC-3 and AAC
# frames. The durations are repeated in dev/receiver/media/clips.ts.
set -euo pipefail
cd "$(dirname "$0")"

# encode NAME FFMPEG_ARGUMENT...
encode() {
  ffmpeg -nostdin -v error -y "${@:2}" -threads 2 -f mpegts "clips/$1.mpegts"
}

# One audio frame per PES packet, so that the stream port can schedule each frame on its own.
LOOP_MUX=(-pes_payload_size 0 -pat_period 10 -sdt_period 10)
X264_GOP=scenecut=0:b-adapt=0:repeat-headers=1

# Small pictures limit decoder load; the stream port pads them to a broadcast bit rate.
generate_broadcast_clips() {
  local pattern='testsrc2=size=384x224:duration=7.68' tone='sine=sample_rate=48000:duration=7.68'
  encode 576i -f lavfi -i "$pattern:rate=50,interlace" -f lavfi -i "$tone:frequency=500" \
    -aspect 16:9 -c:v mpeg2video -b:v 300k -g 12 -bf 2 -sc_threshold 1000000000 \
    -flags +ilme+ildct -top 1 -c:a mp2 -b:a 64k -metadata:s:a language=eng "${LOOP_MUX[@]}"
  encode 720p -f lavfi -i "$pattern:rate=50" -f lavfi -i "$tone:frequency=625" \
    -aspect 16:9 -c:v libx264 -preset fast -crf 30 -bf 2 -x264-params "keyint=48:$X264_GOP" \
    -c:a ac3 -b:a 64k -metadata:s:a language=eng -mpegts_flags system_b "${LOOP_MUX[@]}"
  encode 1080i -f lavfi -i "$pattern:rate=50,interlace" -f lavfi -i "$tone:frequency=500" \
    -f lavfi -i "$tone:frequency=1000" -map 0 -map 1 -map 2 \
    -aspect 16:9 -c:v libx264 -preset fast -crf 30 -bf 2 -flags +ilme+ildct \
    -x264-params "keyint=24:open-gop=1:tff=1:$X264_GOP" -c:a:0 mp2 -c:a:1 ac3 -b:a 64k \
    -metadata:s:a:0 language=eng -metadata:s:a:1 language=deu -mpegts_flags system_b \
    "${LOOP_MUX[@]}"
}

# A quiet chord whose frequencies complete whole periods in 3.84 s, so the loop has no click.
CHORD='aevalsrc=0.04*(sin(2*PI*200*t)+sin(2*PI*250*t)+sin(2*PI*300*t))*(0.7+0.3*sin(2*PI*t/3.84)):s=48000'

generate_radio_clips() {
  encode radio -f lavfi -i 'sine=sample_rate=48000:duration=3.84:frequency=750' \
    -ac 2 -c:a mp2 -b:a 192k -metadata:s:a language=eng "${LOOP_MUX[@]}"
  encode radio-aac -f lavfi -i "$CHORD:d=3.84" -c:a aac -b:a 48k -frames:a 180 "${LOOP_MUX[@]}"
}

generate_scene_clips() {
  local pan='crop=1680:944:120-120*cos(2*PI*n/384):68+40*sin(2*PI*n/384):exact=1'
  for scene in lake dunes; do
    encode "$scene" -i "sources/scene-$scene.jpg" -f lavfi -i "$CHORD:d=15.36" \
      -vf "format=yuv444p,loop=383:1,setpts=N/25/TB,$pan,scale=960:540:out_range=tv,setsar=1,format=yuv420p" \
      -r 25 -c:v libx264 -preset fast -profile:v main -crf 26 -bf 0 \
      -x264-params "keyint=24:$X264_GOP" -c:a aac -b:a 40k "${LOOP_MUX[@]}"
  done
}

# The top quarter holds the frame number in 16 cells (see timecode.ts). Noise in the second quarter
# makes the bit rate vary; the bottom half stays dark, so that subtitles can be detected there.
generate_timecode_clip() {
  local source='color=black:rate=10:duration=300'
  local cells="$source:size=16x2,format=gray,geq='255*mod(floor(N/pow(2,15-X)),2)'"
  local noise="$source:size=160x16,format=gray,geq='if(between(T,20,70)+between(T,200,230),40+mod(abs(sin(X*13+Y*79+N*3.7))*43758,80),60)'"
  local picture="$cells,scale=320:48:flags=neighbor[top];$noise,scale=320:32:flags=neighbor[middle];"
  picture+='[top][middle]vstack,format=yuv420p,pad=320:180:0:0:0x102040,setsar=1'
  local tone='sine=sample_rate=48000:duration=300'
  encode timecode -f lavfi -i "$picture" \
    -f lavfi -i "$tone:frequency=500" -f lavfi -i "$tone:frequency=1000" \
    -fix_sub_duration -f sup -i <(repeat_subtitles) \
    -itsoffset 1 -f mpegts -fix_teletext_pts 0 -i sources/teletext-subtitles.mpegts \
    -map 0 -map 1 -map 2 -map 3 -map 4 -c:v libx264 -preset fast -crf 24 -bf 0 \
    -x264-params "keyint=10:$X264_GOP" -c:a mp2 -b:a 32k -c:s:0 dvbsub -c:s:1 copy \
    -metadata:s:a:0 language=eng -metadata:s:a:1 language=deu -metadata:s:s:0 language=deu \
    -max_interleave_delta 0 -muxdelay 0.6 -muxpreload 0.6 -pat_period 0.5 -sdt_period 10
}

# Writes the 20 s PGS source 15 times, adding 20 s to the PTS of every segment each time.
repeat_subtitles() {
  node -e '
    const source = require("node:fs").readFileSync("sources/dvb-subtitles.sup");
    for (let index = 0; index < 15; index += 1) {
      const copy = Buffer.from(source);
      for (let offset = 0; offset < copy.length; offset += 13 + copy.readUInt16BE(offset + 11)) {
        copy.writeUInt32BE(copy.readUInt32BE(offset + 2) + index * 20 * 90000, offset + 2);
      }
      process.stdout.write(copy);
    }'
}

[ $# -gt 0 ] || set -- generate_{broadcast_clips,radio_clips,scene_clips,timecode_clip}
for generator in "$@"; do "$generator"; done

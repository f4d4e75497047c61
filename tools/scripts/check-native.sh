#!/bin/sh
# Lints our Kotlin, and parses the patched Kotlin, which keeps its library's style. Needs ktlint.
set -eu
cd "$(dirname "$0")/../.."

ktlint 'modules/**/*.kt'

no_style=$(mktemp -d)
trap 'rm -r "$no_style"' EXIT
printf '[*.kt]\nktlint_standard = disabled\n' >"$no_style/.editorconfig"
sed -n 's|^+++ b/\(.*\.kt\)$|\1|p' patches/*.patch | xargs ktlint --editorconfig="$no_style/.editorconfig"

# Sourced by the commands in bin/. Each need_* installs what is missing into ignored folders.
set -euo pipefail
ROOT=$(cd "$(dirname "${BASH_SOURCE[0]}")/../.." && pwd)
TOOLS=$ROOT/.tools

fail() {
  echo "$1" >&2
  exit 1
}

# from_conda FOLDER ADVICE PACKAGE...
from_conda() {
  local folder=$TOOLS/$1 advice=$2
  shift 2
  [ -f "$folder/.complete" ] && return
  command -v micromamba >/dev/null || fail "$advice, or install micromamba and run this again."
  echo "Installing $* from conda-forge" >&2
  rm -rf "$folder"
  micromamba create --yes --quiet --prefix "$folder" --channel conda-forge "$@" >&2
  touch "$folder/.complete"
}

# from_debian COMMAND: the package has the command's name.
from_debian() {
  command -v "$1" >/dev/null && return
  { [ "$(id -u)" = 0 ] && command -v apt-get >/dev/null; } ||
    fail "Install $1 (on Debian: sudo apt-get install $1) and run this again."
  echo "Installing $1 from Debian" >&2
  apt-get update -qq >&2
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "$1" >/dev/null
}

need_node() {
  local check='const [a, b] = process.versions.node.split("."); process.exit(a * 100 + +b < 2213 ? 1 : 0)'
  if ! node -e "$check" 2>/dev/null; then
    from_conda node 'Install Node 22.13 or later' nodejs=24
    export PATH=$TOOLS/node/bin:$PATH
  fi
  export PATH=$ROOT/node_modules/.bin:$PATH
  if [ ! "$ROOT/node_modules/.package-lock.json" -nt "$ROOT/package-lock.json" ]; then
    (cd "$ROOT" && npm ci --no-audit --no-fund >&2)
  fi
}

# Linux machines without a GPU get Mesa's software driver. STUDIO_GPU=system keeps the system's.
need_gpu() {
  if [ "$(uname)" != Linux ] || [ "${STUDIO_GPU:-}" = system ] || [ -n "${VK_DRIVER_FILES:-}" ] ||
    [ -e /dev/nvidiactl ] || compgen -G '/dev/dri/renderD*' >/dev/null; then
    return
  fi
  from_conda vulkan 'Install a Vulkan driver and set STUDIO_GPU=system' mesa-lavapipe libvulkan-loader
  VK_DRIVER_FILES=$(echo "$TOOLS"/vulkan/share/vulkan/icd.d/lvp_icd.*.json)
  export VK_DRIVER_FILES
  # Only the loader goes on the library path: the rest of the folder would shadow the system's.
  mkdir -p "$TOOLS/vulkan/loader"
  [ -e "$TOOLS/vulkan/loader/libvulkan.so.1" ] || ln -s ../lib/libvulkan.so.1 "$TOOLS/vulkan/loader/"
  export LD_LIBRARY_PATH=$TOOLS/vulkan/loader${LD_LIBRARY_PATH:+:$LD_LIBRARY_PATH}
}

need_chromium() {
  if [ -z "${CHROMIUM:-}" ]; then
    from_debian chromium
    CHROMIUM=$(command -v chromium)
  fi
  export CHROMIUM
}

need_usdchecker() {
  if [ -z "${USDCHECKER:-}" ] && ! USDCHECKER=$(command -v usdchecker); then
    from_conda usd "Install OpenUSD's usdchecker" openusd
    USDCHECKER=$TOOLS/usd/bin/usdchecker
  fi
  export USDCHECKER
}

# run_typescript ENTRY ARGUMENT...: bundles a Node program with the app's sources, then runs it.
run_typescript() {
  local entry=$1 bundle status=0
  shift
  mkdir -p "$ROOT/.out/node"
  bundle=$ROOT/.out/node/$(basename "$entry" .ts)-$$.mjs
  esbuild "$ROOT/$entry" --bundle --platform=node --format=esm --packages=external \
    --log-level=error --outfile="$bundle"
  STUDIO_ROOT=$ROOT node "$bundle" "$@" || status=$?
  rm -f "$bundle"
  return $status
}

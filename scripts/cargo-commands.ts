const CARGO_RUN = 'cargo run --quiet --locked --manifest-path server/Cargo.toml';

export const OPENAPI_COMMAND = `${CARGO_RUN} --example print_openapi`;
export const PACK_COMMAND = `${CARGO_RUN} --bin irongall-pack --`;
export const SERVER_COMMAND = `${CARGO_RUN} --bin irongall-dev-server`;

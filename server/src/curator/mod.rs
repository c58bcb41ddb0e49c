//! The endpoints that `irongall-pack` calls. They accept the curator's token and no other.

mod extractor;
mod news_routes;
mod pack_routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use extractor::CuratorToken;

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .configure(news_routes::register_routes)
        .configure(pack_routes::register_routes);
}

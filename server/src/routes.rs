use utoipa_actix_web::service_config::ServiceConfig;

use crate::{analysis, content, curator, entitlements, health, installs};

/// The one registration from which both the router and the OpenAPI document are built.
pub fn register_routes(config: &mut ServiceConfig) {
    config
        .configure(analysis::register_routes)
        .configure(content::register_routes)
        .configure(curator::register_routes)
        .configure(entitlements::register_routes)
        .configure(health::register_routes)
        .configure(installs::register_routes);
}

use actix_cors::Cors;
use actix_web::body::BoxBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::ORIGIN;
use actix_web::middleware::{Next, from_fn};
use actix_web::web::ServiceConfig;
use actix_web::{Error, Scope};
use irongall_server::http::{ApiError, ErrorCode};

/// Mounts `api` with CORS for the browser preview, and with the curator's routes kept local.
pub fn mount_api(config: &mut ServiceConfig, api: Scope) {
    config.service(
        api.wrap(from_fn(restrict_curator_routes))
            .wrap(Cors::permissive()),
    );
}

/// The development curator token is committed, so it is refused from other machines, and from web
/// pages (which send `Origin`) open on this one.
async fn restrict_curator_routes(
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> Result<ServiceResponse, Error> {
    // `match_info` holds the percent-decoded path that the router matches.
    let is_curator_route = request.match_info().as_str().starts_with("/curator");
    let is_loopback = request
        .peer_addr()
        .is_some_and(|peer| peer.ip().to_canonical().is_loopback());
    let is_from_web_page = request.headers().contains_key(ORIGIN);

    if is_curator_route && (!is_loopback || is_from_web_page) {
        let message = "the development server accepts curator requests from local programs only";
        return Ok(request.error_response(ApiError::new(ErrorCode::Forbidden, message)));
    }
    next.call(request).await
}

#[cfg(test)]
mod tests {
    use actix_web::test::{TestRequest, call_service, init_service};
    use actix_web::{App, HttpResponse, web};

    use super::*;

    async fn get_status(peer: &str, path: &str) -> u16 {
        let api = web::scope("").default_service(web::to(HttpResponse::Ok));
        let app = init_service(App::new().configure(|config| mount_api(config, api))).await;
        let request = TestRequest::with_uri(path).peer_addr(peer.parse().unwrap());
        call_service(&app, request.to_request())
            .await
            .status()
            .as_u16()
    }

    #[actix_web::test]
    async fn accepts_curator_request_from_loopback() {
        assert_eq!(get_status("127.0.0.1:1", "/curator/packs").await, 200);
    }

    #[actix_web::test]
    async fn refuses_curator_request_from_another_machine() {
        for path in ["/curator/packs", "/%63urator/packs"] {
            assert_eq!(get_status("192.0.2.1:1", path).await, 403, "{path}");
        }
    }

    #[actix_web::test]
    async fn accepts_app_request_from_another_machine() {
        assert_eq!(get_status("192.0.2.1:1", "/entitlement").await, 200);
    }
}
